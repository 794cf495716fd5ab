import type { ErrorBoundaryProps } from 'expo-router';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { messageOf } from '@/model/result';
import type { Stores } from '@/state/stores';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen, Scroll } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ThemeProvider } from '@/ui/theme';

/** Writes nothing. The backup comes from stores opened afresh, not from the ones that crashed. */
export function CrashScreen({
  error,
  retry,
  openStores,
}: ErrorBoundaryProps & { openStores(): Stores }) {
  const [problem, setProblem] = useState<string | null>(null);

  async function backUp() {
    try {
      const result = await openStores().transfers.backUp();
      setProblem(result.ok ? null : result.message);
    } catch (cause) {
      setProblem(`Storage could not be opened: ${messageOf(cause)}`);
    }
  }

  const actions = (
    <>
      <Button title="Save a backup" icon="backup" onPress={backUp} />
      <Button title="Try again" kind="primary" onPress={retry} />
    </>
  );
  return (
    <SafeAreaProvider>
      <ThemeProvider theme="system">
        <Screen title="Something went wrong" actions={actions}>
          <Scroll>
            <Text>
              Your configurations and marks have not been changed. You can save a backup of them
              before you try again.
            </Text>
            <Notice kind="error" text={problem ?? error.message} />
          </Scroll>
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
