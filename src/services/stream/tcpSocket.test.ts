import type TcpSocket from 'react-native-tcp-socket';
import { expect, it, vi } from 'vitest';
import { loadNativeLibrary } from '../../../tests/support/receiver/loadNativeLibrary';
import { buildTcpDevice, createTcpTransport } from '../receiver/tcpTransport';
import { type ByteStream, openStream } from './byteStream';
import { createSocketFactory } from './tcpSocket';

function startConnection() {
  const native = { connect: vi.fn(), write: vi.fn(), end: vi.fn(), destroy: vi.fn() };
  const { library, nativeEvents } = loadNativeLibrary<typeof TcpSocket>('react-native-tcp-socket', {
    TcpSockets: native,
  });
  const transport = createTcpTransport(
    createSocketFactory((options) => new library.Socket().connect(options)),
  );
  const listener = { onOpen: vi.fn<(stream: ByteStream) => void>(), onData: vi.fn(), onClose: vi.fn() };
  const close = openStream(
    transport.createOpener(buildTcpDevice({ host: 'receiver.example', port: 9001 }).device_id),
    listener,
  );
  const emitEvent = (eventName: string, fields = {}) =>
    nativeEvents.emit(eventName, { id: 0, connection: {}, ...fields });
  async function acceptConnection() {
    emitEvent('connect');
    return vi.waitUntil(() => listener.onOpen.mock.lastCall?.[0], { interval: 1 });
  }
  return { native, listener, close, emitEvent, acceptConnection };
}

it('exchanges binary data through react-native-tcp-socket', async () => {
  const { native, listener, close, emitEvent, acceptConnection } = startConnection();
  expect(native.connect).toHaveBeenCalledWith(
    0,
    'receiver.example',
    9001,
    expect.objectContaining({ connectTimeout: 15_000 }),
  );
  const stream = await acceptConnection();
  emitEvent('data', { data: '0wD/' });
  expect([...listener.onData.mock.lastCall![0]]).toEqual([0xd3, 0, 0xff]);
  const write = stream.write(Uint8Array.of(9, 0xd3, 0, 0xff).subarray(1));
  emitEvent('written', { msgId: 0 });
  await write;
  expect(native.write).toHaveBeenCalledWith(0, '0wD/', 0);
  close();
  expect(native.destroy).toHaveBeenCalledOnce();
});

it.each(['end', 'close', 'error'])('writes nothing after the event %s', async (eventName) => {
  const { native, listener, emitEvent, acceptConnection } = startConnection();
  const stream = await acceptConnection();
  emitEvent(eventName);
  await stream.write(Uint8Array.of(1));
  expect(native.write).not.toHaveBeenCalled();
  expect(listener.onClose).toHaveBeenCalledOnce();
});

it('destroys a socket that connects after the attempt was cancelled', () => {
  const { native, close, emitEvent } = startConnection();
  close();
  native.destroy.mockClear();
  emitEvent('connect');
  expect(native.destroy).toHaveBeenCalledOnce();
});
