import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const PAGES_DIRECTORY = path.join(__dirname, '../src/webview');

/**
 * Bundles `main.ts` and the CSS that it imports into the page's `index.html`. The template's Content Security
 * Policy allows that one script through the `{{scriptHash}}` placeholder.
 */
function buildPageHtml(pageDirectory: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(pageDirectory, 'main.ts')],
    outdir: pageDirectory,
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['chrome100', 'safari16'],
  });
  const getOutput = (extension: string): string =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
  const script = getOutput('.js');
  // Replacer functions keep `$` in the bundle from being read as a replacement pattern.
  return readFileSync(path.join(pageDirectory, 'index.html'), 'utf8')
    .replace('{{scriptHash}}', `'sha256-${createHash('sha256').update(script).digest('base64')}'`)
    .replace('</head>', () => `<style>${getOutput('.css')}</style></head>`)
    .replace('</body>', () => `<script>${script}</script></body>`);
}

for (const name of readdirSync(PAGES_DIRECTORY)) {
  const pageDirectory = path.join(PAGES_DIRECTORY, name);
  if (!existsSync(path.join(pageDirectory, 'main.ts'))) continue;
  writeFileSync(
    path.join(pageDirectory, 'page.generated.ts'),
    `export const PAGE_HTML: string = ${JSON.stringify(buildPageHtml(pageDirectory))};\n`,
  );
}
