import { isSameDevice } from '@/domain/gnss/receiverProfiles';
import type { ReceiverDevice } from '@/types/receiverProfile';
import { runOnAbort } from '../stream/byteStream';
import type { ReceiverTransport } from './ReceiverTransport';

export const SCAN_DURATION_MS = 12_000;

/** Searches with all transports. `onDevices` receives the list so far, in the order of discovery. */
export async function scanDevices(
  transports: ReceiverTransport[],
  onDevices: (devices: ReceiverDevice[]) => void,
  signal: AbortSignal,
): Promise<void> {
  // In sequence, because Android shows one permission prompt at a time.
  for (const transport of transports) await transport.prepare?.();
  if (signal.aborted) return;

  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), SCAN_DURATION_MS);
  let devices: ReceiverDevice[] = [];

  function addDevice(device: ReceiverDevice): void {
    if (controller.signal.aborted || devices.some((knownDevice) => isSameDevice(knownDevice, device))) return;
    devices = [...devices, device];
    onDevices(devices);
  }

  runOnAbort(signal, () => controller.abort());
  try {
    await Promise.all(transports.map((transport) => transport.scanDevices?.(addDevice, controller.signal)));
  } finally {
    clearTimeout(timeoutId);
    controller.abort();
  }
}
