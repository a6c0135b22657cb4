import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import type { CorrectionMode } from '@/types/receiverProfile';
import { createFakeNetwork, createFakePeer } from '../../../tests/support/receiver/fakeStreams';
import { buildGga, buildGst, buildRtcmFrame, NTRIP_PROFILE } from '../../../tests/support/receiver/gnssBytes';
import type { PhoneLocation } from '../location/LocationSensors';
import { createLocationService } from '../location/locationService';
import { createEmitter } from '../observable';
import { createGnssService } from './gnssService';
import { createReceiverService } from './receiverService';

const FRAME = buildRtcmFrame(Uint8Array.of(1, 2, 3));
const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

async function connectReceiver(mode: CorrectionMode = 'internal', connect: 'accept' | 'hang' = 'accept') {
  const [device, caster] = [createFakePeer(), createFakePeer()];
  device.behavior.connect = connect;
  const receiver = createReceiverService([{ id: 'fake', label: 'Fake', createOpener: () => device.open }], {
    socketFactory: () => caster.open,
    network: createFakeNetwork(),
  });
  const phoneLocations = createEmitter<PhoneLocation>();
  const location = createLocationService({
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    watchLocation: phoneLocations.subscribe,
    watchHeading: () => () => undefined,
    watchCameraHeading: () => () => undefined,
  });
  const gnss = createGnssService(receiver, location);
  const epochs: GnssEpoch[] = [];
  gnss.subscribeToEpochs((epoch) => epochs.push(epoch));
  location.setIsEnabled(true);
  receiver.setIsSiteOpen(true);
  receiver.connect({ ...NTRIP_PROFILE, mode }, 'secret');
  await advanceTime();
  return {
    device,
    caster,
    receiver,
    gnss,
    epochs,
    getLinkStatus: () => receiver.linkState.getValue().status,
    getLinkErrorCode: () => receiver.linkState.getValue().error?.code,
    sendPhoneLocation: () =>
      phoneLocations.emit({ timestamp: Date.now(), coords: { latitude: 36, longitude: 140, accuracy: 5 } }),
    /** Sends one solution after each second. */
    async streamSolutions(secondCount: number, age = '1.0') {
      for (let index = 0; index < secondCount; index += 1) {
        await advanceTime(1000);
        const second = Math.floor(Date.now() / 1000);
        device.getLatest().send(buildGga({ second, age }) + buildGst(second));
      }
    },
    async sendCorrections() {
      ['ICY 200 OK\r\n', FRAME].forEach(caster.getLatest().send);
      await advanceTime();
    },
  };
}

describe('solution', () => {
  it.each(['disconnect', 'silence', 'suspension'])(
    'has neither a solution nor an epoch after one Fix GGA and a %s',
    async (fault) => {
      const { device, gnss, epochs } = await connectReceiver();
      device.getLatest().send(buildGga());
      expect(gnss.getSolution()?.status).toBe('fix');
      if (fault === 'disconnect') device.getLatest().close();
      else if (fault === 'silence') await advanceTime(3000);
      else vi.setSystemTime(3001);
      expect(gnss.getSolution()).toBeUndefined();
      expect(epochs).toEqual([]);
    },
  );

  it('expires a GGA that the receiver keeps repeating, and never averages it', async () => {
    const { device, gnss, epochs, streamSolutions } = await connectReceiver();
    for (let index = 0; index < 8; index += 1) {
      device.getLatest().send(buildGga());
      await advanceTime(500);
    }
    device.getLatest().send(buildGga());
    expect(gnss.getSolution()).toBeUndefined();
    await streamSolutions(1);
    expect(gnss.getSolution()?.status).toBe('fix');
    expect(epochs).toEqual([]);
  });

  it('notifies the display five times a second at 20 Hz, and at once when the fix drops', async () => {
    const { device, gnss, epochs } = await connectReceiver();
    const statuses: unknown[] = [];
    gnss.subscribe(() => statuses.push(gnss.getSolution()?.status));
    for (let index = 0; index < 39; index += 1) {
      device.getLatest().send(buildGga({ second: index / 20 }));
      await advanceTime(50);
    }
    device.getLatest().send(buildGga({ second: 1.95, quality: '5' }));
    expect(statuses).toEqual([...Array(10).fill('fix'), 'float']);
    expect(epochs).toHaveLength(2);
  });

  it('uses the phone only while no receiver is connected or reconnecting', async () => {
    const { device, receiver, gnss, epochs, sendPhoneLocation } = await connectReceiver('clas');
    sendPhoneLocation();
    device.getLatest().close();
    expect([gnss.getSolution(), epochs, gnss.getCoordinateEpoch()]).toEqual([undefined, [], 'current']);
    receiver.disconnect();
    expect(gnss.getSolution()).toMatchObject({ source: 'phone', status: 'single', accuracy: { sigmaH: 5 } });
    await advanceTime(15_000);
    expect(gnss.getSolution()).toBeUndefined();
  });
});

describe('link', () => {
  it('retries after 2, 5 and 10 s, then stops until the user reconnects', async () => {
    const { device, receiver, getLinkStatus } = await connectReceiver();
    device.behavior.connect = 'refuse';
    device.getLatest().close();
    await advanceTime(600_000);
    expect(device.connections.map(({ openedAt }) => openedAt)).toEqual([0, 2000, 7000, 17_000]);
    expect(getLinkStatus()).toBe('lost');
    device.behavior.connect = 'accept';
    receiver.reconnect();
    await advanceTime();
    expect(getLinkStatus()).toBe('connected');
  });

  it('has three retries again after each recovery', async () => {
    const { device, getLinkStatus, streamSolutions } = await connectReceiver();
    for (let index = 0; index < 5; index += 1) {
      device.getLatest().close();
      await streamSolutions(2);
      expect(getLinkStatus()).toBe('connected');
    }
  });

  it('loses a link that opens but never carries data', async () => {
    const { getLinkStatus, getLinkErrorCode } = await connectReceiver();
    await advanceTime(120_000);
    expect([getLinkStatus(), getLinkErrorCode()]).toEqual(['lost', 'receiver:noData']);
  });

  it('times out an attempt that never completes', async () => {
    const { device, getLinkStatus, getLinkErrorCode } = await connectReceiver('internal', 'hang');
    await advanceTime(15_000);
    expect([getLinkStatus(), getLinkErrorCode()]).toEqual(['disconnected', 'receiver:connectTimeout']);
    expect(device.getLatest().signal.aborted).toBe(true);
  });

  it('closes both streams with the site, and refuses to connect outside one @acceptance-5', async () => {
    const { device, caster, receiver, getLinkStatus } = await connectReceiver('ntrip');
    receiver.setIsSiteOpen(false);
    expect(getLinkStatus()).toBe('disconnected');
    receiver.connect(NTRIP_PROFILE, 'secret');
    await advanceTime(60_000);
    expect([...device.connections, ...caster.connections].map(({ signal }) => signal.aborted)).toEqual([
      true,
      true,
    ]);
  });

  it.each([
    [9, 'connected', true],
    [9, 'connected', false],
    [11, 'lost', true],
    [11, 'lost', false],
  ])(
    'after %i minutes in the background is %s (timers running: %s)',
    async (minutes, expected, areTimersRunning) => {
      const { receiver, getLinkStatus } = await connectReceiver();
      receiver.setIsInBackground(true);
      if (areTimersRunning) await advanceTime(minutes * 60_000);
      else vi.setSystemTime(minutes * 60_000);
      receiver.setIsInBackground(false);
      expect(getLinkStatus()).toBe(expected);
    },
  );

  it('closes in the background on incoming data when timers do not run', async () => {
    const { device, receiver, getLinkErrorCode } = await connectReceiver();
    receiver.setIsInBackground(true);
    vi.setSystemTime(601_000);
    device.getLatest().send(buildGga());
    expect([getLinkErrorCode(), device.getLatest().signal.aborted]).toEqual([
      'receiver:backgroundTimeout',
      true,
    ]);
  });
});

describe('corrections', () => {
  it('uploads GGA and forwards RTCM, and writes nothing once the receiver is gone', async () => {
    const { device, caster, gnss, streamSolutions, sendCorrections } = await connectReceiver('ntrip');
    await streamSolutions(2);
    expect(caster.getLatest().getWrittenText()).toContain('$GPGGA,030001.00,3606.0000000,N,14005.2500000,E');
    await sendCorrections();
    await streamSolutions(1);
    expect(gnss.getSolution()?.status).toBe('fix');
    device.getLatest().close();
    await sendCorrections();
    expect(device.getLatest().writes).toEqual([FRAME]);
    expect(caster.getLatest().signal.aborted).toBe(true);
  });

  it('opens no socket in CLAS mode', async () => {
    const { caster, gnss, streamSolutions } = await connectReceiver('clas');
    await streamSolutions(1, '');
    expect([caster.connections, gnss.getSolution()?.status]).toEqual([[], 'fix']);
  });

  it('reports a receiver that refuses writes', async () => {
    const { device, receiver, sendCorrections } = await connectReceiver('ntrip');
    device.behavior.rejectsWrites = true;
    await sendCorrections();
    expect(receiver.hasWriteFailure.getValue()).toBe(true);
  });

  it('treats a Fix as Single in NTRIP mode until corrections have been forwarded', async () => {
    const { epochs, streamSolutions } = await connectReceiver('ntrip');
    await streamSolutions(2);
    expect(epochs).toMatchObject(Array(2).fill({ status: 'single', hasSourceMismatch: true }));
  });

  it.each([
    ['20.0', 'fix'],
    ['1.0', 'single'],
  ])('20 s into an NTRIP outage, treats a Fix with age %s as %s', async (age, expected) => {
    const { gnss, streamSolutions, sendCorrections } = await connectReceiver('ntrip');
    await sendCorrections();
    await streamSolutions(20, age);
    expect(gnss.getSolution()?.status).toBe(expected);
  });

  it('does not take a Fix that is left from NTRIP for a CLAS Fix', async () => {
    const { device, receiver, gnss, streamSolutions, sendCorrections } = await connectReceiver('ntrip');
    await sendCorrections();
    receiver.connect({ ...NTRIP_PROFILE, mode: 'clas' }, '');
    await streamSolutions(4, '4.0');
    expect(gnss.getSolution()?.status).toBe('single');
    await streamSolutions(4, '2.0');
    expect(gnss.getSolution()?.status).toBe('fix');
    expect(device.connections).toHaveLength(1);
  });
});
