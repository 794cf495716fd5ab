import type { ErrorBoundaryProps } from 'expo-router';

import { createServices } from '@/platform/services';
import { AppShell } from '@/screens/shell/AppShell';
import { CrashScreen } from '@/screens/shell/CrashScreen';
import { createStores } from '@/state/stores';

const openStores = () => createStores(createServices());

/** A deep link opens with the home screen beneath it. */
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary(props: ErrorBoundaryProps) {
  return <CrashScreen {...props} openStores={openStores} />;
}

export default function Layout() {
  return <AppShell openStores={openStores} />;
}
