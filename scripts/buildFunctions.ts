import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import functionsPackage from '../functions/package.json';

const functionsDirectory = path.resolve(__dirname, '../functions');
const outputPath = path.join(functionsDirectory, functionsPackage.main);

// A deployment uploads functions/ alone and installs its dependencies, so everything else is bundled.
const [{ text: bundleText }] = buildSync({
  absWorkingDir: functionsDirectory,
  entryPoints: ['src/index.ts'],
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(functionsPackage.dependencies),
  charset: 'utf8',
  write: false,
}).outputFiles;

// A running emulator restarts its function processes whenever the file is written.
if (!existsSync(outputPath) || readFileSync(outputPath, 'utf8') !== bundleText) {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, bundleText);
}
