import { AppError } from './AppError';

export type Outcome<Value> = { value: Value; error?: undefined } | { value?: undefined; error: AppError };

/** For a result that is recomputed as the user types. Any error other than AppError propagates. */
export function captureAppError<Value>(compute: () => Value): Outcome<Value> {
  try {
    return { value: compute() };
  } catch (error) {
    if (error instanceof AppError) return { error };
    throw error;
  }
}
