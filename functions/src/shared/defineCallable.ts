import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';
import { AppError } from '@/domain/AppError';

/** A callable whose input `schema` validates. The app's `callFunction` rethrows an AppError of `handler`. */
export function defineCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handler: (input: Input, request: CallableRequest<unknown>) => Promise<Output>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Output>> {
  return onCall<unknown, Promise<Output>>(options, async (request) => {
    const input = schema.safeParse(request.data);
    if (!input.success) throw new HttpsError('invalid-argument', z.prettifyError(input.error));
    try {
      return await handler(input.data, request);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { code, parameters } = error;
      throw new HttpsError('failed-precondition', error.message, { code, parameters });
    }
  });
}
