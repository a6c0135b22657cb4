import type { Characteristic } from 'react-native-ble-plx';

interface SerialCharacteristics {
  notify: Characteristic;
  /** Absent on a receiver that takes no input, which is enough for CLAS. */
  write?: Characteristic;
}

/** The service, notify and write UUIDs of the known serial profiles. */
const SERIAL_PROFILES = [
  // Nordic UART
  {
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  },
  // Drogger
  {
    service: '0baba001-0000-1000-8000-00805f9b34fb',
    notify: '0baba002-0000-1000-8000-00805f9b34fb',
    write: '0baba003-0000-1000-8000-00805f9b34fb',
  },
  // HM-10 and Beken
  {
    service: '0000ffe0-0000-1000-8000-00805f9b34fb',
    notify: '0000ffe1-0000-1000-8000-00805f9b34fb',
    write: '0000ffe1-0000-1000-8000-00805f9b34fb',
  },
  // Laird VSP
  {
    service: '569a1101-b87f-490c-92cb-11ba5ea5167c',
    notify: '569a2000-b87f-490c-92cb-11ba5ea5167c',
    write: '569a2001-b87f-490c-92cb-11ba5ea5167c',
  },
  // Microchip transparent UART
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    notify: '49535343-1e4d-4bd9-ba61-23c647249616',
    write: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  // u-blox SPS. Its flow control stays off because the credits characteristic is not used.
  {
    service: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
    notify: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
    write: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
  },
];

/** Services of the Bluetooth SIG, and the firmware update services of Nordic and MCUboot, carry no NMEA. */
const NON_SERIAL_SERVICE = /^(?:000018[\da-f]{2}-0000|0000fe59-0000|00001530-1212|8d53dc1d-1db7)-/;

const canNotify = ({ isNotifiable, isIndicatable }: Characteristic): boolean => isNotifiable || isIndicatable;

const canWrite = ({ isWritableWithResponse, isWritableWithoutResponse }: Characteristic): boolean =>
  isWritableWithResponse || isWritableWithoutResponse;

/**
 * Picks a known serial profile, or else a vendor's service with a notifying characteristic, preferably one that also
 * has a writable one. react-native-ble-plx reports every UUID with 128 bits in lower case.
 */
export function findSerialCharacteristics(
  characteristics: Characteristic[],
): SerialCharacteristics | undefined {
  for (const profile of SERIAL_PROFILES) {
    const candidates = characteristics.filter(({ serviceUUID }) => serviceUUID === profile.service);
    const notify = candidates.filter(canNotify).find(({ uuid }) => uuid === profile.notify);
    const writable = candidates.filter(canWrite);
    if (notify) return { notify, write: writable.find(({ uuid }) => uuid === profile.write) ?? writable[0] };
  }
  const pairs = characteristics
    .filter(
      (characteristic) => canNotify(characteristic) && !NON_SERIAL_SERVICE.test(characteristic.serviceUUID),
    )
    .map((notify) => ({
      notify,
      write: characteristics.filter(canWrite).find(({ serviceUUID }) => serviceUUID === notify.serviceUUID),
    }));
  return pairs.find(({ write }) => write) ?? pairs[0];
}
