import { expect, test, vi } from 'vitest';
import { AppError } from '@/domain/AppError';
import type { SendUpload } from './httpTransfer';
import { createPresignedMediaStore } from './presignedMediaStore';

function putFile(
  sendUpload: SendUpload,
  callFunction = vi.fn().mockResolvedValue({ url: 'url', headers: {} }),
) {
  return createPresignedMediaStore(callFunction, sendUpload)
    .put('path', Uint8Array.of(1))
    .then(
      () => 'stored',
      (error: AppError) => error.code,
    );
}

test.each([
  [200, 'stored'],
  [412, 'stored'],
  [403, 'media:refused'],
  [413, 'media:refused'],
  [429, 'media:unreachable'],
  [503, 'media:unreachable'],
])('status %i of the storage is %s', async (status, expected) =>
  expect(await putFile(async () => status)).toBe(expected),
);

test.each([
  ['auth:permissionDenied', 'media:refused'],
  ['auth:signInRequired', 'media:unreachable'],
  ['auth:serverUnreachable', 'media:unreachable'],
] as const)('%s of the function is %s', async (code, expected) =>
  expect(await putFile(vi.fn(), vi.fn().mockRejectedValue(new AppError(code)))).toBe(expected),
);

test('an upload is aborted a minute after its last progress', async () => {
  vi.useFakeTimers({ now: 0 });
  const result = putFile(
    ({ signal, onProgress }) =>
      new Promise((_, reject) => {
        setTimeout(() => onProgress(0.5), 50_000);
        signal.addEventListener('abort', reject);
      }),
  );
  await vi.runAllTimersAsync();
  expect([await result, Date.now()]).toEqual(['media:unreachable', 110_000]);
  vi.useRealTimers();
});
