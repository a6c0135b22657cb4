import type { ReceiverDevices } from './receiverServices';

export function createPlatformReceiverDevices(): ReceiverDevices {
  return {};
}
