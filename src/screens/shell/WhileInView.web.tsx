import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/**
 * A screen lower in the stack keeps its state, but is not drawn again on every edit.
 * React's Activity would not do: it ends MobX's subscriptions, and marks come back stale.
 */
export function WhileInView({ children }: { children: ReactNode }) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
