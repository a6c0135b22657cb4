import { execSync } from 'node:child_process';
import { constants } from 'node:os';
import path from 'node:path';
import { startFileServer } from '../media/fileServer';
import { INBOX_URL } from './addresses';
import { PROJECT_DIRECTORY, spawnEmulators } from './emulatorProcess';
import { writeFunctionSettings } from './functionSettings';
import { startMailInbox } from './mailInbox';

interface BackendOptions {
  /** The emulators load their data from here and save it here when they stop. Default: no persistence. */
  dataDirectory?: string;
}

interface Backend {
  stop(): Promise<void>;
}

/** The inbox starts last, so its page is the readiness signal. */
function isBackendRunning(): Promise<boolean> {
  return fetch(INBOX_URL, { method: 'HEAD' }).then(
    (response) => response.ok,
    () => false,
  );
}

/**
 * Starts the Firebase emulators, the file server and the mail inbox, which also stop when this process ends. A
 * backend that is already running is reused and left running.
 */
export async function startBackend({ dataDirectory }: BackendOptions = {}): Promise<Backend> {
  execSync('npm run -s build:functions', { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
  if (await isBackendRunning()) return { stop: async () => {} };

  writeFunctionSettings(path.join(PROJECT_DIRECTORY, 'functions'));
  const emulators = spawnEmulators(dataDirectory);
  process.once('exit', () => void emulators.stop());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void emulators.stop().then(() => process.exit(128 + constants.signals[signal])));
  }

  try {
    await emulators.waitUntilReady();
    const fileServer = await startFileServer(dataDirectory && path.join(dataDirectory, '..', 'media'));
    const inbox = await startMailInbox();
    return {
      stop() {
        inbox.stop();
        fileServer.stop();
        return emulators.stop();
      },
    };
  } catch (error) {
    await emulators.stop();
    throw error;
  }
}
