import type { ReceiverDevice, ReceiverProfile } from '@/types/receiverProfile';
import type { CoordinateEpoch } from './gnssEpoch';

export function getDeviceKey({ transport_id, device_id }: ReceiverDevice): string {
  return `${transport_id}/${device_id}`;
}

export function isSameDevice(left: ReceiverDevice, right: ReceiverDevice | undefined): boolean {
  return right !== undefined && getDeviceKey(left) === getDeviceKey(right);
}

export function getProfileEpoch({ mode, coordinate_epoch }: ReceiverProfile): CoordinateEpoch {
  return mode === 'clas' ? 'current' : coordinate_epoch;
}
