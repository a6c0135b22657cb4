import { spawnExpo } from './expoCli';

spawnExpo(['export', '--platform', 'web']).on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
