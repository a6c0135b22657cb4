import type { Auth } from 'firebase/auth';
import { type DocumentReference, runTransaction } from 'firebase/firestore';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createDocumentOnce } from './createDocumentOnce';

vi.mock('firebase/firestore', () => ({ runTransaction: vi.fn() }));

function createDocument() {
  return createDocumentOnce(
    { currentUser: { uid: 'member' } } as Auth,
    'member',
    {} as DocumentReference,
    {},
  );
}

it('rejects with a connection error when the transaction never settles', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  vi.mocked(runTransaction).mockReturnValueOnce(new Promise(() => undefined));
  const result = createDocument().catch((error: unknown) => error);
  await vi.runAllTimersAsync();
  expect(await result).toMatchObject({ code: 'auth:serverUnreachable' });
});

it('reports no denial when an earlier attempt committed first', async () => {
  const snapshot = { id: 'stored' };
  vi.mocked(runTransaction)
    .mockRejectedValueOnce({ code: 'permission-denied' })
    .mockResolvedValueOnce(snapshot);
  expect(await createDocument()).toBe(snapshot);
});
