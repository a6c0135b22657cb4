import { DeviceEventEmitter } from 'react-native';
import { encodeText, splitBytes } from '../../support/receiver/gnssBytes';

const DEVICE = { id: 'AA:BB:CC:DD:EE:FF', name: 'RZS.D01', mtu: 23 };
const NOTIFICATION_LENGTH = 20;
const NORDIC_UART = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const NOTIFYING_CHARACTERISTIC = {
  id: 1,
  uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  serviceUUID: NORDIC_UART,
  isNotifiable: true,
};

let monitorTransactionId: string | undefined;

/** The native half of react-native-ble-plx, with one receiver in range. */
export const blePlxModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
  createClient() {},
  state: async () => 'PoweredOn',
  startDeviceScan: async () => DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]),
  stopDeviceScan: async () => undefined,
  isDeviceConnected: async () => false,
  connectToDevice: async () => DEVICE,
  cancelDeviceConnection: async () => DEVICE,
  discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
  requestConnectionPriorityForDevice: async () => DEVICE,
  requestMTUForDevice: async () => DEVICE,
  servicesForDevice: async () => [{ id: 0, uuid: NORDIC_UART }],
  characteristicsForService: async () => [NOTIFYING_CHARACTERISTIC],
  monitorCharacteristic(_characteristicId: number, transactionId: string) {
    monitorTransactionId = transactionId;
    return new Promise(() => undefined);
  },
  cancelTransaction: async () => (monitorTransactionId = undefined),
};

export const isReceiverMonitored = () => monitorTransactionId !== undefined;

export function sendSentences(sentences: string) {
  for (const packet of splitBytes(encodeText(sentences), NOTIFICATION_LENGTH)) {
    const characteristic = { ...NOTIFYING_CHARACTERISTIC, value: Buffer.from(packet).toString('base64') };
    DeviceEventEmitter.emit('ReadEvent', [null, characteristic, monitorTransactionId]);
  }
}
