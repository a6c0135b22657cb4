import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parseStoragePath } from '@/domain/media/storagePath';
import { BACKEND_HOST } from '../backend/addresses';
import { FILE_SERVER_PORT, FILE_SERVER_URL } from './fileServerAddress';

async function formatKeyList(rootDirectory: string, prefix: string): Promise<string> {
  const keys = (await readdir(rootDirectory, { recursive: true }))
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((key) => key.startsWith(prefix) && parseStoragePath(key));
  return `<ListBucketResult>${keys.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('')}</ListBucketResult>`;
}

async function receiveFile(request: IncomingMessage, filePath: string): Promise<void> {
  const partialPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await pipeline(request, createWriteStream(partialPath));
  await rename(partialPath, filePath);
}

async function handleRequest(
  rootDirectory: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { pathname, searchParams } = new URL(request.url ?? '/', FILE_SERVER_URL);
  const filePath = path.join(rootDirectory, pathname);
  const prefix = searchParams.get('prefix');
  if (request.method === 'OPTIONS') response.statusCode = 204;
  else if (prefix !== null) response.write(await formatKeyList(rootDirectory, prefix));
  else if (!parseStoragePath(pathname.slice(1))) response.statusCode = 403;
  else if (request.method === 'PUT') await receiveFile(request, filePath);
  else if (request.method === 'DELETE') await rm(filePath, { force: true });
  else if (!existsSync(filePath)) response.statusCode = 404;
  else {
    response.setHeader('Content-Length', (await stat(filePath)).size);
    if (request.method === 'GET') await pipeline(createReadStream(filePath), response, { end: false });
  }
  response.end();
}

/**
 * Lets the dev app's devices share media files. It answers the S3 requests that the functions make, and checks no
 * signature. Without `dataDirectory` the files last until it stops.
 */
export async function startFileServer(dataDirectory?: string): Promise<{ stop(): void }> {
  const rootDirectory = dataDirectory ?? mkdtempSync(path.join(tmpdir(), 'kuimori-media-'));
  await mkdir(rootDirectory, { recursive: true });
  const server = createServer((request, response) => {
    for (const name of ['Origin', 'Methods', 'Headers'])
      response.setHeader(`Access-Control-Allow-${name}`, '*');
    handleRequest(rootDirectory, request, response).catch(() => response.destroy());
  });
  await once(server.listen(FILE_SERVER_PORT, BACKEND_HOST), 'listening');
  return {
    stop() {
      server.close().closeAllConnections();
      if (dataDirectory === undefined) rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
