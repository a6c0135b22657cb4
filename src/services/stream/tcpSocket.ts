import { CONNECT_TIMEOUT_MS, runOnAbort, type SocketAddress, type SocketFactory } from './byteStream';

/** The part of `net.Socket` that Node and react-native-tcp-socket have in common. */
interface NetSocket {
  on(event: 'connect' | 'end' | 'close' | 'error', listener: (error?: unknown) => void): unknown;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, callback: (error?: Error | null) => void): unknown;
  destroy(): unknown;
}

const MAX_WRITE_LENGTH = 1024;

export function createSocketFactory(
  createConnection: (options: SocketAddress & { connectTimeout: number }) => NetSocket,
): SocketFactory {
  return ({ host, port }) =>
    (listener, signal) =>
      new Promise((resolve) => {
        const socket = createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS });
        const write = (bytes: Uint8Array): Promise<void> =>
          new Promise((resolveWrite, rejectWrite) => {
            socket.write(bytes, undefined, (error) => (error ? rejectWrite(error) : resolveWrite()));
          });
        socket.on('connect', () => {
          // Android loses a destroy that overtakes its connect task, so a pending attempt is left to connectTimeout.
          runOnAbort(signal, () => socket.destroy());
          resolve({ maxWriteLength: MAX_WRITE_LENGTH, write });
        });
        // Without setEncoding the data is a Buffer.
        socket.on('data', (data) => listener.onData(data as Uint8Array));
        socket.on('error', (error) => listener.onClose(error));
        // Between `end` and `close` Android has already released the socket, and a write crashes the app.
        socket.on('end', () => listener.onClose());
        socket.on('close', () => listener.onClose());
      });
}
