import type BluetoothClassic from 'react-native-bluetooth-classic';
import { expect, it, vi } from 'vitest';
import { loadNativeLibrary } from '../../../tests/support/receiver/loadNativeLibrary';
import { createClassicTransport } from './classicTransport';

const DEVICE = { address: 'AA:BB', name: 'DG-PRO1', type: 'CLASSIC' };

function createTransport() {
  const native = {
    isBluetoothEnabled: async () => false,
    getBondedDevices: async () => [DEVICE, { address: 'CC:DD', name: 'Watch', type: 'LOW_ENERGY' }],
    connectToDevice: vi.fn(async () => DEVICE),
    disconnectFromDevice: vi.fn(async () => true),
    writeToDevice: vi.fn(async () => true),
    addListener: vi.fn(),
    removeListener: vi.fn(),
  };
  const { library, nativeEvents } = loadNativeLibrary<{ default: typeof BluetoothClassic }>(
    'react-native-bluetooth-classic',
    { RNBluetoothClassic: native },
  );
  const transport = createClassicTransport(library.default, async () => undefined);
  const controller = new AbortController();
  const listener = { onData: vi.fn(), onClose: vi.fn() };
  const connect = () => transport.createOpener(DEVICE.address)(listener, controller.signal);
  return { native, nativeEvents, transport, controller, listener, connect };
}

it('lists paired SPP devices, and reports a radio that is off', async () => {
  const { transport, controller } = createTransport();
  const onDevice = vi.fn();
  await transport.scanDevices!(onDevice, controller.signal);
  expect(onDevice.mock.calls).toEqual([[{ transport_id: 'classic', device_id: 'AA:BB', name: 'DG-PRO1' }]]);
  await expect(transport.prepare!()).rejects.toThrow('receiver:bluetoothOff');
});

it("exchanges binary data, with the line breaks of Android's base64", async () => {
  const { native, nativeEvents, listener, connect } = createTransport();
  const stream = await connect();
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  const base64 = Buffer.from(bytes).toString('base64');
  nativeEvents.emit('DEVICE_READ@AA:BB', { data: base64.replace(/.{1,76}/g, '$&\n') });
  await stream.write(bytes);
  expect(native.connectToDevice).toHaveBeenCalledWith(
    'AA:BB',
    expect.objectContaining({ connectionType: 'binary' }),
  );
  expect(listener.onData).toHaveBeenCalledWith(bytes);
  expect(native.writeToDevice).toHaveBeenCalledWith('AA:BB', base64);
});

it('reports only its own disconnection, and removes its listeners on close', async () => {
  const { nativeEvents, controller, listener, connect } = createTransport();
  await connect();
  nativeEvents.emit('DEVICE_DISCONNECTED', { device: { address: 'CC:DD' } });
  nativeEvents.emit('DEVICE_DISCONNECTED', { device: DEVICE });
  controller.abort();
  expect(listener.onClose).toHaveBeenCalledOnce();
  expect(nativeEvents.eventNames()).toEqual([]);
});

it('disconnects an attempt that completes after it was cancelled', async () => {
  const { native, controller, connect } = createTransport();
  const attempt = connect();
  controller.abort();
  await expect(attempt).rejects.toThrow('cancelled');
  expect(native.disconnectFromDevice).toHaveBeenCalledWith('AA:BB');
  expect(native.addListener).not.toHaveBeenCalled();
});
