import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs GDAL commands on `inputs` in a temporary directory, and returns its files by name. */
export function runGdal(inputs: Record<string, Buffer | string>, ...commands: string[]) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kuimori-gdal-'));
  try {
    for (const [name, content] of Object.entries(inputs)) writeFileSync(path.join(directory, name), content);
    for (const [program, ...args] of commands.map((command) => command.split(/\s+/)))
      execFileSync(program, args, { cwd: directory, stdio: 'pipe' });
    return Object.fromEntries(
      readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name))]),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}
