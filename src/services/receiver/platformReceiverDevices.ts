import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import BluetoothClassic from 'react-native-bluetooth-classic';
import TcpSocket from 'react-native-tcp-socket';
import { AppError } from '@/domain/AppError';
import { createSocketFactory } from '../stream/tcpSocket';
import { createBleTransport } from './bleTransport';
import { createClassicTransport } from './classicTransport';
import type { ReceiverDevices } from './receiverServices';
import { createTcpTransport } from './tcpTransport';

const ANDROID_12_API_LEVEL = 31;

/** iOS asks by itself when the BleManager is created. Before Android 12, scanning needs the location permission. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  if (Object.values(results).some((result) => result !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new AppError('receiver:bluetoothDenied');
  }
}

export function createPlatformReceiverDevices(): ReceiverDevices {
  const socketFactory = createSocketFactory((options) => new TcpSocket.Socket().connect(options));
  // The constructor returns one shared instance. Calling it on first use keeps the iOS prompt out of app start.
  const transports = [createBleTransport(() => new BleManager(), requestBluetoothPermission)];
  // iOS offers Bluetooth Classic only to MFi accessories whose maker has approved the app.
  if (Platform.OS === 'android') {
    transports.push(createClassicTransport(BluetoothClassic, requestBluetoothPermission));
  }
  return { transports: [...transports, createTcpTransport(socketFactory)], socketFactory };
}
