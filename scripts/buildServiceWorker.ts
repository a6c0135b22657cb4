import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const WEB_FILE_URL = /^\/(index\.html$|assets\/|_expo\/static\/js\/web\/.*\.js$)/;
const REGISTRATION_SCRIPT = `<script>navigator.serviceWorker?.register('/service-worker.js')</script>`;

const exportDirectory = process.argv[2];
const resolvePath = (url: string): string => path.join(exportDirectory, url);

const pagePath = resolvePath('/index.html');
writeFileSync(pagePath, readFileSync(pagePath, 'utf8').replace('</body>', `${REGISTRATION_SCRIPT}</body>`));

const entries = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
  .map((relativePath) => `/${relativePath.replaceAll(path.sep, '/')}`)
  .filter((url) => WEB_FILE_URL.test(url) && statSync(resolvePath(url)).isFile())
  .map((url) => ({
    url,
    revision: createHash('sha256')
      .update(readFileSync(resolvePath(url)))
      .digest('hex'),
  }));

buildSync({
  entryPoints: [path.resolve(__dirname, '../src/serviceWorker.ts')],
  outfile: resolvePath('/service-worker.js'),
  bundle: true,
  minify: true,
  define: { PRECACHE_ENTRIES: JSON.stringify(entries) },
});
