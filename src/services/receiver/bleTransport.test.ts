import type { BleManager } from 'react-native-ble-plx';
import { afterEach, expect, it, vi } from 'vitest';
import { loadNativeLibrary } from '../../../tests/support/receiver/loadNativeLibrary';
import { createBleTransport } from './bleTransport';
import { SCAN_DURATION_MS, scanDevices } from './scanDevices';

const DEVICE = { id: 'AA:BB', name: 'RZS.D01', mtu: 23 };
const NOTIFY = { isNotifiable: true };
const WRITE = { isWritableWithoutResponse: true };
const SIG_SUFFIX = '-0000-1000-8000-00805f9b34fb';

function buildService(suffix: string, servicePrefix: string, propertiesByPrefix: Record<string, object>) {
  const serviceUUID = servicePrefix + suffix;
  const characteristics = Object.entries(propertiesByPrefix).map(([id, properties]) => ({
    id,
    uuid: id + suffix,
    serviceUUID,
    ...properties,
  }));
  return { uuid: serviceUUID, characteristics };
}

const BATTERY_SERVICE = buildService(SIG_SUFFIX, '0000180f', { '00002a19': NOTIFY });
const VENDOR_SERVICE = buildService(SIG_SUFFIX, '0000fff0', {
  '0000fff1': NOTIFY,
  '0000fff2': { isWritableWithResponse: true },
});
const NORDIC_SERVICE = buildService('-b5a3-f393-e0a9-e50e24dcca9e', '6e400001', {
  '6e400002': WRITE,
  '6e400003': NOTIFY,
});
const DROGGER_SERVICE = buildService(SIG_SUFFIX, '0baba001', { '0baba002': NOTIFY, '0baba003': WRITE });
const HM10_SERVICE = buildService(SIG_SUFFIX, '0000ffe0', { '0000ffe1': { ...NOTIFY, ...WRITE } });

afterEach(() => void vi.useRealTimers());

function createTransport(services = [NORDIC_SERVICE]) {
  const native = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    createClient: vi.fn(),
    state: async () => 'Unknown',
    startDeviceScan: vi.fn(),
    stopDeviceScan: vi.fn(),
    isDeviceConnected: async () => false,
    connectToDevice: vi.fn(async () => DEVICE),
    cancelDeviceConnection: vi.fn(async () => DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
    requestConnectionPriorityForDevice: async () => DEVICE,
    requestMTUForDevice: vi.fn(async () => ({ ...DEVICE, mtu: 185 })),
    servicesForDevice: async () => services.map(({ uuid }, id) => ({ id, uuid })),
    characteristicsForService: async (id: number) => services[id].characteristics,
    monitorCharacteristic: vi.fn((_id: string, _transactionId: string) => new Promise(() => undefined)),
    writeCharacteristic: vi.fn(async () => ({})),
    cancelTransaction: vi.fn(),
  };
  const { library, nativeEvents } = loadNativeLibrary<{ BleManager: typeof BleManager }>(
    'react-native-ble-plx/lib/module/index.js',
    { BlePlx: native },
  );
  const transport = createBleTransport(
    () => new library.BleManager(),
    async () => undefined,
  );
  const controller = new AbortController();
  const listener = { onData: vi.fn(), onClose: vi.fn() };
  const connect = () => transport.createOpener(DEVICE.id)(listener, controller.signal);
  return { native, nativeEvents, transport, controller, listener, connect };
}

it.each([
  ['Nordic UART', NORDIC_SERVICE, '6e400003', '6e400002', false],
  ['Drogger', DROGGER_SERVICE, '0baba002', '0baba003', false],
  ['HM-10', HM10_SERVICE, '0000ffe1', '0000ffe1', false],
  ['an unknown service', VENDOR_SERVICE, '0000fff1', '0000fff2', true],
])('exchanges binary data through %s', async (_, service, notifyId, writeId, needsResponse) => {
  const { native, nativeEvents, listener, connect } = createTransport([
    BATTERY_SERVICE,
    VENDOR_SERVICE,
    service,
  ]);
  const stream = await connect();
  const [monitoredId, transactionId] = native.monitorCharacteristic.mock.lastCall!;
  nativeEvents.emit('ReadEvent', [null, { value: '0wD/' }, transactionId]);
  await stream.write(Uint8Array.of(0xd3, 0, 0xff));
  expect([monitoredId, stream.maxWriteLength]).toEqual([notifyId, 182]);
  expect(listener.onData).toHaveBeenCalledWith(Uint8Array.of(0xd3, 0, 0xff));
  expect(native.writeCharacteristic).toHaveBeenCalledWith(writeId, '0wD/', needsResponse, expect.any(String));
});

it('rejects a device without a serial service', async () => {
  await expect(createTransport([BATTERY_SERVICE]).connect()).rejects.toThrow('receiver:noSerialService');
});

it('writes 20 bytes at a time when the MTU request is refused', async () => {
  const { native, connect } = createTransport();
  native.requestMTUForDevice.mockRejectedValue(new Error('{"errorCode":206}'));
  expect((await connect()).maxWriteLength).toBe(20);
});

it('reports a disconnection, and releases the device on close', async () => {
  const { native, nativeEvents, controller, listener, connect } = createTransport();
  await connect();
  nativeEvents.emit('DisconnectionEvent', [null, DEVICE]);
  controller.abort();
  expect(listener.onClose).toHaveBeenCalledOnce();
  expect(native.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
  expect(nativeEvents.listenerCount('DisconnectionEvent')).toBe(0);
});

it('disconnects an attempt that completes after it was cancelled', async () => {
  const { native, controller, connect } = createTransport();
  const attempt = connect();
  controller.abort();
  await Promise.allSettled([attempt]);
  expect(native.cancelDeviceConnection.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    native.connectToDevice.mock.invocationCallOrder[0],
  );
});

async function startScan(adapterState: string) {
  const { native, nativeEvents, transport, controller } = createTransport();
  vi.useFakeTimers();
  const onDevices = vi.fn();
  const result = scanDevices([transport], onDevices, controller.signal).catch((error: unknown) => error);
  await vi.advanceTimersByTimeAsync(5000);
  nativeEvents.emit('StateChangeEvent', adapterState);
  await vi.advanceTimersByTimeAsync(0);
  return { native, nativeEvents, onDevices, result };
}

it.each([
  ['Unauthorized', 'receiver:bluetoothDenied'],
  ['PoweredOff', 'receiver:bluetoothOff'],
])('waits for the permission prompt, and reports %s', async (adapterState, code) => {
  const { result } = await startScan(adapterState);
  expect(await result).toMatchObject({ code });
});

it('lists each named device once, and stops scanning by itself', async () => {
  const { native, nativeEvents, onDevices, result } = await startScan('PoweredOn');
  for (const device of [DEVICE, { id: 'CC:DD', name: null }, DEVICE])
    nativeEvents.emit('ScanEvent', [null, device]);
  await vi.advanceTimersByTimeAsync(SCAN_DURATION_MS);
  expect(await result).toBeUndefined();
  expect(onDevices.mock.calls).toEqual([[[{ transport_id: 'ble', device_id: 'AA:BB', name: 'RZS.D01' }]]]);
  expect(native.stopDeviceScan).toHaveBeenCalledOnce();
});
