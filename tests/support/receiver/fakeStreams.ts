import { createObservable } from '@/services/observable';
import type { StreamListener, StreamOpener } from '@/services/stream/byteStream';
import { encodeText, joinBytes } from './gnssBytes';

function createFakeConnection(listener: StreamListener, signal: AbortSignal) {
  const writes: Uint8Array[] = [];
  return {
    openedAt: Date.now(),
    signal,
    writes,
    getWrittenText: () => new TextDecoder().decode(joinBytes(writes)),
    send: (data: string | Uint8Array) => listener.onData(typeof data === 'string' ? encodeText(data) : data),
    close: () => listener.onClose(),
  };
}

/** The remote end of a byte stream. `connections` has one entry per attempt, and records writes after a close too. */
export function createFakePeer() {
  const connections: ReturnType<typeof createFakeConnection>[] = [];
  const behavior = { connect: 'accept' as 'accept' | 'refuse' | 'hang', rejectsWrites: false };
  const open: StreamOpener = async (listener, signal) => {
    const connection = createFakeConnection(listener, signal);
    connections.push(connection);
    if (behavior.connect === 'refuse') throw new Error('ECONNREFUSED');
    if (behavior.connect === 'hang') await new Promise(() => undefined);
    return {
      maxWriteLength: 182,
      async write(bytes) {
        if (behavior.rejectsWrites) throw new Error('Write not permitted');
        connection.writes.push(bytes.slice());
      },
    };
  };
  return { open, behavior, connections, getLatest: () => connections.at(-1)! };
}

export function createFakeNetwork() {
  const { getValue, subscribe, setValue } = createObservable(true);
  return { isConnected: getValue, subscribe, setIsConnected: setValue };
}
