import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createConnection, createServer } from 'node:net';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { listMountpoints } from '@/domain/ntrip/sourceTable';
import { fetchSourceTable } from '@/services/ntrip/fetchSourceTable';
import { type NtripState, startNtripClient } from '@/services/ntrip/ntripClient';
import { createSocketFactory } from '@/services/stream/tcpSocket';
import { createFakeNetwork } from '../support/receiver/fakeStreams';
import { splitBytes } from '../support/receiver/gnssBytes';
import { readTestData } from './testData';

const STREAM_RECORD =
  'Hiroshima;RTCM 3.2;1005(30),1077(1);2;GPS;TEST;JPN;34.44;132.41;0;0;str2str;none;B;N;9600;';
const WAIT_OPTIONS = { timeout: 30_000, interval: 100 };
const dependencies = { socketFactory: createSocketFactory(createConnection), network: createFakeNetwork() };
const account = { host: '127.0.0.1', port: 0, user: 'user', password: 'pass' };
const baseStream = Buffer.from(readTestData('nmea/base_hiroshima.rtcm3'));
let caster: ChildProcess | undefined;
let feedIntervalId: ReturnType<typeof setInterval>;

async function findFreePort() {
  const server = createServer().listen(0, account.host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

beforeAll(async () => {
  account.port = await findFreePort();
  caster = spawn('str2str', ['-out', `ntripc://user:pass@:${account.port}/TEST:${STREAM_RECORD}`], {
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  await once(caster, 'spawn');
  const chunks = splitBytes(baseStream, 250);
  feedIntervalId = setInterval(() => caster!.stdin!.write(chunks.shift() ?? '\0'), 100);
  await vi.waitFor(() => fetchSourceTable(dependencies, account), WAIT_OPTIONS);
});

afterAll(() => {
  clearInterval(feedIntervalId);
  caster?.kill('SIGKILL');
});

function startClient(mountpoint: string, password: string) {
  const frames: Uint8Array[] = [];
  const states: NtripState[] = [];
  const client = startNtripClient(dependencies, {
    account: { ...account, password },
    mountpoint,
    onFrames: (nextFrames) => frames.push(...nextFrames),
    onStateChange: (state) => states.push(state),
  });
  onTestFinished(client.stop);
  return { client, frames, states };
}

it("reads the source table of RTKLIB's str2str", async () => {
  const table = await fetchSourceTable(dependencies, account);
  expect(listMountpoints(table, { lat: 34.44, lon: 132.41 })).toEqual([
    { name: 'TEST', description: 'Hiroshima', format: 'RTCM 3.2', requiresGga: false, distanceKm: 0 },
  ]);
});

it('receives a contiguous part of the base stream while it uploads GGA', async () => {
  const { client, frames, states } = startClient('TEST', 'pass');
  await vi.waitUntil(() => frames.length > 0, WAIT_OPTIONS);
  client.sendPosition({
    source: 'receiver',
    timestamp: 0,
    status: 'single',
    position: { lat: 34.4, lon: 132.4 },
  });
  await vi.waitUntil(() => frames.length >= 30, WAIT_OPTIONS);
  expect(baseStream.includes(Buffer.concat(frames))).toBe(true);
  expect(states.map(({ status }) => status)).toEqual(['connecting', 'waiting', 'streaming']);
});

it.each([
  ['receiver:wrongPassword', 'TEST', 'wrong'],
  ['receiver:unknownMountpoint', 'OTHER', 'pass'],
])('reports %s', async (code, mountpoint, password) => {
  const { states } = startClient(mountpoint, password);
  expect(await vi.waitUntil(() => states.at(1)?.error, WAIT_OPTIONS)).toMatchObject({ code });
});
