import type { CoreServices } from '../coreServices';

export type ReceiverDevices = object;

export type ReceiverServices = object;

export function createReceiverServices(core: CoreServices, devices: ReceiverDevices): ReceiverServices {
  return {};
}
