import type { CoreServices } from '../coreServices';
import type { ReceiverServices } from '../receiver/receiverServices';

export type MeasurementServices = object;

export function createMeasurementServices(
  dependencies: CoreServices & ReceiverServices,
): MeasurementServices {
  return {};
}
