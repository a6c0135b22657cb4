import type { CoreServices } from '../coreServices';
import { createLocationService, type LocationService } from '../location/locationService';
import { locationSensors } from '../location/platformSensors';
import type { SocketFactory } from '../stream/byteStream';
import { createGnssService, type GnssService } from './gnssService';
import { createReceiverService, type ReceiverService } from './receiverService';
import type { ReceiverTransport } from './ReceiverTransport';

export interface ReceiverDevices {
  transports: ReceiverTransport[];
  /** For NTRIP. A browser has no sockets. */
  socketFactory?: SocketFactory;
}

export interface ReceiverServices {
  receiver: ReceiverService;
  location: LocationService;
  gnss: GnssService;
}

export function createReceiverServices(
  { network }: CoreServices,
  { transports, socketFactory }: ReceiverDevices,
): ReceiverServices {
  const receiver = createReceiverService(transports, socketFactory && { socketFactory, network });
  const location = createLocationService(locationSensors);
  return { receiver, location, gnss: createGnssService(receiver, location) };
}
