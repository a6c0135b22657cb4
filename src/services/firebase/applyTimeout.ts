import { AppError } from '@/domain/AppError';

/** Settles as `request` does, or rejects with `auth:serverUnreachable` after `timeoutMs`. */
export function applyTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('auth:serverUnreachable')), timeoutMs);
    void request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
