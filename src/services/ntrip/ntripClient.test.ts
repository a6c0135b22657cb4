import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeNetwork, createFakePeer } from '../../../tests/support/receiver/fakeStreams';
import { buildRtcmFrame, encodeText, joinBytes } from '../../../tests/support/receiver/gnssBytes';
import { fetchSourceTable } from './fetchSourceTable';
import { type NtripState, startNtripClient } from './ntripClient';

const ACCOUNT = { host: 'caster.example', port: 2101, user: 'Aladdin', password: 'open sesame' };
const FRAME = buildRtcmFrame(Uint8Array.of(0x3e, 0xd0, 0x0a));
const EPOCH = {
  source: 'receiver',
  timestamp: 0,
  status: 'single',
  position: { lat: 36.1, lon: 140.5 },
} as const;
const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

async function startClient(connect: 'accept' | 'refuse' | 'hang' = 'accept') {
  const caster = createFakePeer();
  caster.behavior.connect = connect;
  const network = createFakeNetwork();
  const frames: Uint8Array[] = [];
  let state: NtripState;
  const client = startNtripClient(
    { socketFactory: () => caster.open, network },
    {
      account: ACCOUNT,
      mountpoint: 'VRS',
      onFrames: (nextFrames) => frames.push(...nextFrames),
      onStateChange: (nextState) => (state = nextState),
    },
  );
  await advanceTime();
  return {
    caster,
    network,
    client,
    frames,
    getState: () => [state.status, state.error?.code].filter(Boolean).join(' '),
  };
}

it('asks with NTRIP 2 and accepts data directly after ICY 200 OK', async () => {
  const { caster, frames, getState } = await startClient();
  const request = caster.getLatest().getWrittenText();
  expect(request).toMatch(
    /^GET \/VRS HTTP\/1.1\r\nHost: caster.example:2101\r\nNtrip-Version: Ntrip\/2.0\r\n/,
  );
  // The credentials are the example of RFC 7617.
  expect(request).toMatch(
    /User-Agent: NTRIP .+\r\nAuthorization: Basic QWxhZGRpbjpvcGVuIHNlc2FtZQ==\r\n\r\n$/,
  );
  caster.getLatest().send(joinBytes([encodeText('ICY 200 OK\r\n'), FRAME]));
  expect(frames).toEqual([FRAME]);
  expect(getState()).toBe('streaming');
});

it.each([
  ['after', 'ICY 200 OK\r\n'],
  ['before', ''],
])('uploads GGA to a caster that waits for it %s its status line', async (_, response) => {
  const { caster, client } = await startClient();
  caster.getLatest().send(response);
  client.sendPosition({ ...EPOCH, status: 'none', position: undefined });
  client.sendPosition(EPOCH);
  expect(caster.getLatest().getWrittenText()).toMatch(
    /\r\n\r\n\$GPGGA,000000.00,3606.0000000,N,14030.0000000,E,1,.*\r\n$/,
  );
});

it('falls back to NTRIP 1', async () => {
  const { caster } = await startClient();
  caster.getLatest().send('HTTP/1.0 400 Bad Request\r\n');
  await advanceTime(2000);
  expect(caster.getLatest().getWrittenText()).toMatch(/^GET \/VRS HTTP\/1.0\r\nUser-Agent/);
});

it('does not repeat a wrong password', async () => {
  const { caster, network, getState } = await startClient();
  caster.getLatest().send('HTTP/1.0 401 Unauthorized\r\n');
  network.setIsConnected(false);
  network.setIsConnected(true);
  await advanceTime(600_000);
  expect(getState()).toBe('stopped receiver:wrongPassword');
  expect(caster.connections).toHaveLength(1);
});

it.each(['SOURCETABLE 200 OK\r\n', 'HTTP/1.1 200 OK\r\nContent-Type: gnss/sourcetable\r\n\r\n'])(
  'reads %j as an unknown mountpoint',
  async (response) => {
    const { caster, getState } = await startClient();
    caster.getLatest().send(response);
    expect(getState()).toBe('retrying receiver:unknownMountpoint');
  },
);

it('backs off to one minute, names a missing network and retries soon after it returns', async () => {
  const { caster, network, getState } = await startClient('refuse');
  expect(getState()).toBe('retrying receiver:casterUnreachable');
  network.setIsConnected(false);
  await advanceTime(190_000);
  expect(getState()).toBe('retrying receiver:noNetwork');
  network.setIsConnected(true);
  await advanceTime(2000);
  expect(caster.connections.map(({ openedAt }) => openedAt / 1000)).toEqual([
    0, 2, 6, 14, 30, 62, 122, 182, 192,
  ]);
});

it('times out an attempt that never completes', async () => {
  const { caster, getState } = await startClient('hang');
  await advanceTime(15_000);
  expect(getState()).toBe('retrying receiver:casterUnreachable');
  expect(caster.connections[0].signal.aborted).toBe(true);
});

it('times out a stream without RTCM frames', async () => {
  const { caster, getState } = await startClient();
  caster.getLatest().send(joinBytes([encodeText('ICY 200 OK\r\n'), FRAME]));
  await advanceTime(19_000);
  caster.getLatest().send('\r\n');
  await advanceTime(1000);
  expect(getState()).toBe('retrying receiver:casterSilent');
});

it('writes nothing to a closed socket, and makes no attempt after stop', async () => {
  const { caster, client } = await startClient();
  caster.getLatest().close();
  client.sendPosition(EPOCH);
  client.stop();
  await advanceTime(600_000);
  expect(caster.connections.map(({ writes }) => writes.length)).toEqual([1]);
});

describe('fetchSourceTable', () => {
  async function startRequest() {
    const caster = createFakePeer();
    const table = fetchSourceTable(
      { socketFactory: () => caster.open, network: createFakeNetwork() },
      ACCOUNT,
    );
    await advanceTime();
    return { caster, table };
  }

  it('retries with NTRIP 1, and finds a terminator that is split across packets', async () => {
    const { caster, table } = await startRequest();
    caster.getLatest().close();
    await advanceTime();
    ['SOURCETABLE 200 OK\r\nSTR;A;東京\r\nENDSOUR', 'CETABLE\r\n'].forEach(caster.getLatest().send);
    expect(await table).toContain('STR;A;東京');
    expect(caster.getLatest().signal.aborted).toBe(true);
  });

  it('rejects a table that stalls', async () => {
    const { caster, table } = await startRequest();
    caster.getLatest().send('SOURCETABLE 200 OK\r\nSTR;A');
    await Promise.all([expect(table).rejects.toThrow('receiver:casterSilent'), advanceTime(20_000)]);
  });
});
