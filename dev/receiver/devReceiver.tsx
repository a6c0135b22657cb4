import type { ComponentType } from 'react';
import type { ReceiverDevices } from '@/services/receiver/receiverServices';

/** `SimulatorPanel` is mounted above the site's screens while a site is open. */
export function createDevReceiver(): { devices: ReceiverDevices; SimulatorPanel: ComponentType } {
  return { devices: { transports: [] }, SimulatorPanel: () => null };
}
