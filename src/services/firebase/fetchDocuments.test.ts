import { initializeApp } from 'firebase/app';
import { collection, connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { afterEach, expect, it, vi } from 'vitest';
import { fetchDocuments } from './fetchDocuments';

setLogLevel('silent');
const firestore = getFirestore(initializeApp({ projectId: 'demo-unit' }));
connectFirestoreEmulator(firestore, '127.0.0.1', 8080);
const points = collection(firestore, 'points');

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

it('reports a failed request as an unreachable server', async () => {
  vi.stubGlobal('fetch', () => Promise.reject(new TypeError('Failed to fetch')));
  await expect(fetchDocuments(points)).rejects.toMatchObject({ code: 'auth:serverUnreachable' });
});

it('reports a stalled request as an unreachable server', async () => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', () => new Promise(() => undefined));
  await Promise.all([
    expect(fetchDocuments(points)).rejects.toMatchObject({ code: 'auth:serverUnreachable' }),
    vi.runAllTimersAsync(),
  ]);
});

it('keeps the code of a refusal', async () => {
  vi.stubGlobal('fetch', async () => Response.json({ error: { message: 'Denied' } }, { status: 403 }));
  await expect(fetchDocuments(points)).rejects.toMatchObject({ code: 'permission-denied' });
});
