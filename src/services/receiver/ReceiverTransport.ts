import type { ReceiverDevice } from '@/types/receiverProfile';
import type { StreamOpener } from '../stream/byteStream';

/** One way to exchange bytes with a receiver. Failures that the user can resolve are AppErrors. */
export interface ReceiverTransport {
  /** Stored in each profile. */
  id: string;
  /** A technical name that needs no translation, such as "Bluetooth LE". */
  label: string;
  /** Obtains permission and checks that the radio is on. Has no timeout, because it can wait for the user. */
  prepare?(): Promise<void>;
  /**
   * Reports devices, possibly repeatedly, until there are no more or `signal` is aborted. Absent when the user types
   * the address.
   */
  scanDevices?(onDevice: (device: ReceiverDevice) => void, signal: AbortSignal): Promise<void>;
  createOpener(deviceId: string): StreamOpener;
}
