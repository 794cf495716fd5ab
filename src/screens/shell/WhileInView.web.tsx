import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/** A screen lower in the stack keeps its state, but is not drawn again on every edit. */
export function WhileInView({ children }: { children: ReactNode }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
