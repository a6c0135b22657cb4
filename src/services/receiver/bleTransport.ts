import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic, Device } from 'react-native-ble-plx';
import { AppError } from '@/domain/AppError';
import { clampValue } from '@/domain/math';
import { type ByteStream, runOnAbort, type StreamListener } from '../stream/byteStream';
import { createTimer } from '../timer';
import { findSerialCharacteristics } from './bleSerialProfiles';
import type { ReceiverTransport } from './ReceiverTransport';

const TRANSPORT_ID = 'ble';
const DEFAULT_MTU = 23;
/** The largest MTU whose packet fits one link-layer frame. */
const PREFERRED_MTU = 247;
const ATT_HEADER_LENGTH = 3;
/** `ConnectionPriority.High`: an interval of about 15 ms, which 2.5 kB/s needs at the default MTU. */
const HIGH_CONNECTION_PRIORITY = 1;
const ADAPTER_STATE_TIMEOUT_MS = 60_000;

/** The state is Unknown while iOS starts its Bluetooth stack or shows the permission prompt. */
function waitForAdapter(manager: BleManager): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = createTimer();
    const subscription = manager.onStateChange((state: string) => {
      if (state !== 'Unknown' && state !== 'Resetting') resolveState(state);
    }, true);
    timer.start(ADAPTER_STATE_TIMEOUT_MS, () => resolveState('PoweredOff'));

    function resolveState(state: string): void {
      timer.stop();
      subscription.remove();
      if (state === 'PoweredOn') resolve();
      else if (state === 'Unauthorized') reject(new AppError('receiver:bluetoothDenied'));
      else reject(new AppError('receiver:bluetoothOff'));
    }
  });
}

/** Returns the MTU. On iOS both requests only report what the system has negotiated; a refusal is harmless. */
async function negotiateLink(device: Device): Promise<number> {
  await device.requestConnectionPriority(HIGH_CONNECTION_PRIORITY).catch(() => undefined);
  const { mtu } = await device.requestMTU(PREFERRED_MTU).catch(() => device);
  return clampValue(mtu ?? 0, DEFAULT_MTU, PREFERRED_MTU);
}

async function writeCharacteristic(
  characteristic: Characteristic | undefined,
  bytes: Uint8Array,
): Promise<void> {
  if (!characteristic) throw new Error('The serial service has no writable characteristic');
  if (characteristic.isWritableWithoutResponse)
    await characteristic.writeWithoutResponse(fromByteArray(bytes));
  else await characteristic.writeWithResponse(fromByteArray(bytes));
}

async function openBleStream(
  manager: BleManager,
  deviceId: string,
  listener: StreamListener,
  signal: AbortSignal,
): Promise<ByteStream> {
  // This also cancels a pending attempt, which iOS never times out. It rejects if the device is already disconnected.
  const cancelConnection = (): void => void manager.cancelDeviceConnection(deviceId).catch(() => undefined);
  runOnAbort(signal, cancelConnection);
  const device = await manager.connectToDevice(deviceId);
  // On Android the library awaits another call before it connects, and a cancellation during that call is lost.
  if (signal.aborted) cancelConnection();

  const disconnection = device.onDisconnected((error) => listener.onClose(error));
  runOnAbort(signal, () => disconnection.remove());
  await device.discoverAllServicesAndCharacteristics();
  const mtu = await negotiateLink(device);
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  const serial = findSerialCharacteristics(characteristics.flat());
  if (!serial) throw new AppError('receiver:noSerialService');

  const notifications = serial.notify.monitor((error, characteristic) => {
    if (error) listener.onClose(error);
    else if (characteristic?.value) listener.onData(toByteArray(characteristic.value));
  });
  runOnAbort(signal, () => notifications.remove());
  return {
    maxWriteLength: mtu - ATT_HEADER_LENGTH,
    write: (bytes) => writeCharacteristic(serial.write, bytes),
  };
}

export function createBleTransport(
  getManager: () => BleManager,
  requestPermission: () => Promise<void>,
): ReceiverTransport {
  return {
    id: TRANSPORT_ID,
    label: 'Bluetooth LE',
    async prepare() {
      await requestPermission();
      await waitForAdapter(getManager());
    },
    scanDevices: (onDevice, signal) =>
      new Promise((resolve, reject) => {
        const manager = getManager();
        // Many receivers do not advertise their serial service, so the scan has no service filter.
        manager
          .startDeviceScan(null, null, (error, device) => {
            const name = device?.localName ?? device?.name;
            if (error) reject(new AppError('receiver:scanFailed', {}, { cause: error }));
            else if (device && name) onDevice({ transport_id: TRANSPORT_ID, device_id: device.id, name });
          })
          .catch(reject);
        runOnAbort(signal, () => manager.stopDeviceScan().then(resolve, reject));
      }),
    createOpener: (deviceId) => (listener, signal) => openBleStream(getManager(), deviceId, listener, signal),
  };
}
