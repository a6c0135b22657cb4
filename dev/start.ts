import { once } from 'node:events';
import path from 'node:path';
import { startBackend } from './backend/startBackend';
import { runCommand } from './cli/runCommand';
import { seedDemo } from './demo/seedDemo';
import { spawnExpo } from './expoCli';

const WEB_PORT = '8081';

runCommand(async () => {
  // The data outlives a restart, as the browser's offline cache does.
  const backend = await startBackend({ dataDirectory: path.join(__dirname, '.state', 'emulators') });
  try {
    await seedDemo();
    const expo = spawnExpo(['start', '--web', '--localhost', '--port', WEB_PORT]);
    process.on('exit', () => expo.kill());
    console.log(
      `\nKuimori: http://localhost:${WEB_PORT}\nMail inbox: http://127.0.0.1:8025\nCtrl-C stops everything.\n`,
    );
    await once(expo, 'exit');
  } finally {
    await backend.stop();
  }
});
