import type { ReceiverDevices } from './receiverServices';

/** A browser has no TCP sockets for NTRIP and no Bluetooth Classic, so a receiver needs the phone app. */
export function createPlatformReceiverDevices(): ReceiverDevices {
  return { transports: [] };
}
