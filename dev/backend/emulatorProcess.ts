import { spawn } from 'node:child_process';
import { closeSync, existsSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_ID } from './addresses';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const EMULATOR_LOG_PATH = path.join(PROJECT_DIRECTORY, 'dev/.state/emulators.log');

const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 200;

const CLI_ENVIRONMENT = {
  // No probe of the cloud metadata server, and no version checks.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // Seconds. The default of 10 is too short on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

interface EmulatorProcess {
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

function buildArguments(dataDirectory: string | undefined): string[] {
  const cliArguments = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataDirectory === undefined) return cliArguments;
  const importArguments = existsSync(dataDirectory) ? ['--import', dataDirectory] : [];
  return [...cliArguments, ...importArguments, '--export-on-exit', dataDirectory];
}

export function spawnEmulators(dataDirectory: string | undefined): EmulatorProcess {
  mkdirSync(path.dirname(EMULATOR_LOG_PATH), { recursive: true });
  const logDescriptor = openSync(EMULATOR_LOG_PATH, 'w');
  // Detached, so that Ctrl-C reaches the CLI once, through stop(). A second signal makes it orphan its JVM.
  const child = spawn('firebase', buildArguments(dataDirectory), {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...CLI_ENVIRONMENT },
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  closeSync(logDescriptor);

  let exitReason: string | undefined;
  const exit = new Promise<string>((resolve) => {
    child.once('error', ({ message }) => resolve(`${message}; the Firebase CLI must be on PATH`));
    child.once('exit', (exitCode) => resolve(`firebase exited with code ${exitCode}`));
  }).then((reason) => {
    exitReason = reason;
  });

  return {
    async waitUntilReady() {
      const deadline = Date.now() + STARTUP_TIMEOUT_MS;
      for (;;) {
        const log = readFileSync(EMULATOR_LOG_PATH, 'utf8');
        let failure = exitReason;
        if (log.includes('Failed to load function definition')) failure = 'the functions failed to load';
        if (Date.now() > deadline) failure = `timeout after ${STARTUP_TIMEOUT_MS} ms`;
        if (failure) throw new Error(`The Firebase emulators did not start: ${failure}\n${log}`);
        if (log.includes('All emulators ready')) return;
        await sleep(POLL_INTERVAL_MS);
      }
    },
    stop() {
      if (!child.killed && exitReason === undefined) child.kill('SIGINT');
      return exit;
    },
  };
}
