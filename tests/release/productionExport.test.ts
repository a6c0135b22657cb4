import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { AxeBuilder } from '@axe-core/playwright';
import { chromium } from '@playwright/test';
import sirv from 'sirv';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { findChromium } from '../e2e/support/chromium';

const EXPORT_TIMEOUT_MS = 25 * 60_000;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kuimori-export-'));

beforeAll(async () => {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  };
  await promisify(execFile)('npm', ['run', 'build', '--', '--source-maps', '--output-dir', outputDirectory], {
    env,
  });
  return () => rmSync(outputDirectory, { recursive: true });
}, EXPORT_TIMEOUT_MS);

function readBundleFiles(platform: string, extension: string) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

const listSources = (platform: string): string[] =>
  readBundleFiles(platform, '.map').flatMap((text) => JSON.parse(text).sources);

it.each([
  ['web', 'platformStores.web.ts'],
  ['ios', 'bleTransport.ts'],
  ['android', 'classicTransport.ts'],
])('the %s bundle has its platform services and nothing from dev/', (platform, expectedFileName) => {
  const sources = listSources(platform).filter((source) => !source.includes('node_modules'));
  expect(sources.map((source) => path.basename(source))).toContain(expectedFileName);
  expect(sources.filter((source) => /(^|\/)(dev|tests|bench)\//.test(source))).toEqual([]);
  expect(
    readBundleFiles(platform, '.js')
      .join()
      .match(/demo-kuimori|demo-admin|signInForTest/)?.[0],
  ).toBeUndefined();
});

it.each(['ios', 'android'])(
  'the %s bundle has one Firebase app registry and the React Native builds',
  (platform) => {
    const sources = listSources(platform);
    // Auth and Firestore would otherwise register with different copies, and the app would fail at start.
    expect(sources.filter((source) => source.includes('/@firebase/app/'))).toHaveLength(1);
    expect(sources).toContainEqual(expect.stringContaining('/@firebase/auth/dist/rn/'));
    expect(sources).toContainEqual(expect.stringContaining('/@firebase/firestore/dist/index.rn.js'));
  },
);

it('names each missing setting in place of the sign-in screen', async () => {
  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close().then(() => void server.close()));
  const page = await (await browser.newContext({ colorScheme: 'dark' })).newPage();
  await page.goto(`http://127.0.0.1:${server.address().port}/`);
  await page.getByText('EXPO_PUBLIC_').first().waitFor();
  expect((await page.innerText('body')).match(/EXPO_PUBLIC_\w+/g)).toEqual([
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    'EXPO_PUBLIC_FIREBASE_APP_ID',
  ]);
  expect((await new AxeBuilder({ page }).withRules('color-contrast').analyze()).violations).toEqual([]);
});
