import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

// Writes the licence of each direct dependency for the About screen.
const OUTPUT_PATH = 'src/components/settings/licenses.generated.json';

const licenses = Object.keys(dependencies).map((name) => {
  const directory = path.join('node_modules', name);
  const { version, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8').trim());
  return { name, version, license, text: texts.join('\n\n') };
});

writeFileSync(OUTPUT_PATH, JSON.stringify(licenses));
