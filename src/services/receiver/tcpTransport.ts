import type { ReceiverDevice } from '@/types/receiverProfile';
import type { SocketAddress, SocketFactory } from '../stream/byteStream';
import type { ReceiverTransport } from './ReceiverTransport';

export const TCP_TRANSPORT_ID = 'tcp';

export function buildTcpDevice({ host, port }: SocketAddress): ReceiverDevice {
  return { transport_id: TCP_TRANSPORT_ID, device_id: `${host}:${port}`, name: `${host}:${port}` };
}

/** A receiver that serves NMEA on a TCP port, usually over its own Wi-Fi. */
export function createTcpTransport(socketFactory: SocketFactory): ReceiverTransport {
  return {
    id: TCP_TRANSPORT_ID,
    label: 'TCP',
    createOpener(deviceId) {
      const [host, port] = deviceId.split(':');
      return socketFactory({ host, port: Number(port) });
    },
  };
}
