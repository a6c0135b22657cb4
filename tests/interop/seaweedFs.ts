import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect, vi } from 'vitest';

export const SEAWEED_SETTINGS = {
  MEDIA_BUCKET_URL: 'http://127.0.0.1:19616/media',
  MEDIA_REGION: 'us-east-1',
  MEDIA_ACCESS_KEY_ID: 'testkey',
  MEDIA_SECRET_ACCESS_KEY: 'testsecret',
};

const SERVER_ARGUMENTS = `server -dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false
  -master.volumeSizeLimitMB=64 -master.port=19610 -master.port.grpc=19611
  -volume.max=20 -volume.port=19612 -volume.port.grpc=19613
  -filer -filer.port=19614 -filer.port.grpc=19615 -filer.localSocket=filer.sock
  -s3 -s3.port=19616 -s3.port.grpc=19617 -s3.port.iceberg=0 -s3.localSocket=s3.sock -s3.config=s3.json`.split(
  /\s+/,
);

/** Starts SeaweedFS with one empty, private bucket, and returns the function that stops it. */
export async function startSeaweedFs() {
  const {
    MEDIA_BUCKET_URL,
    MEDIA_ACCESS_KEY_ID: accessKey,
    MEDIA_SECRET_ACCESS_KEY: secretKey,
  } = SEAWEED_SETTINGS;
  const directory = mkdtempSync(path.join(tmpdir(), 'kuimori-seaweed-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));
  const server = spawn('weed', SERVER_ARGUMENTS, { cwd: directory, stdio: 'ignore' });
  await once(server, 'spawn');
  const exit = once(server, 'exit');
  async function stopServer() {
    server.kill('SIGKILL');
    await exit;
    rmSync(directory, { recursive: true });
  }

  const client = new AwsClient({
    service: 's3',
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    retries: 0,
  });
  try {
    const createBucket = async () =>
      expect((await client.fetch(MEDIA_BUCKET_URL, { method: 'PUT' })).status).toBe(200);
    await vi.waitFor(createBucket, { timeout: 90_000, interval: 500 });
  } catch (error) {
    await stopServer();
    throw error;
  }
  return stopServer;
}
