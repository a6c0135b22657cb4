import { fromByteArray, toByteArray } from 'base64-js';
import type BluetoothClassic from 'react-native-bluetooth-classic';
import { AppError } from '@/domain/AppError';
import { runOnAbort } from '../stream/byteStream';
import type { ReceiverTransport } from './ReceiverTransport';

const TRANSPORT_ID = 'classic';
const MAX_WRITE_LENGTH = 512;
/** Holds the data that arrives before the read listener exists. An overflow of the default 1024 bytes drops the link. */
const READ_BUFFER_LENGTH = 65_536;

/** The serial port profile (SPP) on Android, for devices that are paired in the system's settings. */
export function createClassicTransport(
  bluetooth: typeof BluetoothClassic,
  requestPermission: () => Promise<void>,
): ReceiverTransport {
  return {
    id: TRANSPORT_ID,
    label: 'Bluetooth SPP',
    async prepare() {
      await requestPermission();
      if (!(await bluetooth.isBluetoothEnabled())) throw new AppError('receiver:bluetoothOff');
    },
    async scanDevices(onDevice) {
      for (const { address, name, type } of await bluetooth.getBondedDevices()) {
        if (type !== 'LOW_ENERGY') onDevice({ transport_id: TRANSPORT_ID, device_id: address, name });
      }
    },
    createOpener: (address) => async (listener, signal) => {
      // The default connection type decodes ASCII lines, which corrupts UBX and RTCM in the raw log.
      await bluetooth.connectToDevice(address, { connectionType: 'binary', readSize: READ_BUFFER_LENGTH });
      // The library cannot cancel an attempt. Disconnecting rejects if the link is already closed.
      runOnAbort(signal, () => bluetooth.disconnectFromDevice(address).catch(() => undefined));
      if (signal.aborted) throw new Error(`The attempt to connect to ${address} was cancelled`);

      // Adding a read listener to a link that has closed throws in native code, so nothing is awaited before this.
      const subscriptions = [
        // Android's Base64.DEFAULT inserts line breaks, which base64-js does not skip.
        bluetooth.onDeviceRead(address, ({ data }) => listener.onData(toByteArray(data.replace(/\s/g, '')))),
        bluetooth.onDeviceDisconnected(({ device }) => device.address === address && listener.onClose()),
        bluetooth.onBluetoothDisabled(() => listener.onClose(new AppError('receiver:bluetoothOff'))),
      ];
      runOnAbort(signal, () => subscriptions.forEach((subscription) => subscription.remove()));
      return {
        maxWriteLength: MAX_WRITE_LENGTH,
        write: async (bytes) => void (await bluetooth.writeToDevice(address, fromByteArray(bytes), 'base64')),
      };
    },
  };
}
