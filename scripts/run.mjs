import { spawnSync } from 'node:child_process';

/** Runs a command through the shell, as Windows needs for npm and npx, and exits if it fails. */
export function run(command, env = {}) {
  // Offline, Expo neither asks for an account nor checks versions against its servers.
  const options = {
    shell: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  };
  const { status } = spawnSync(command, options);
  if (status !== 0) process.exit(status ?? 1);
}
