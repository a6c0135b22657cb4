import { type ChildProcess, spawn } from 'node:child_process';

/** Runs the Expo CLI on the dev entry, with no account and no request to Expo's servers. */
export function spawnExpo(args: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Metro's server has no URL for a module outside dev/, so each `import()` target goes into the entry bundle.
      EXPO_NO_METRO_LAZY: '1',
      BROWSER: 'none',
    },
  });
}
