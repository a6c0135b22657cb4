import { existsSync } from 'node:fs';
import path from 'node:path';

const PROGRAM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, else a browser on PATH. Undefined selects the browser that Playwright installed. */
export function findChromium() {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = PROGRAM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
