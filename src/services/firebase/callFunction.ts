import { type FunctionsError, type FunctionsErrorCode, httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import { AppError } from '@/domain/AppError';
import type { FirebaseConnection } from './firebaseConnection';

/** The details that the server's `defineCallable` attaches for an AppError. */
const appErrorDetailsSchema = z.object({
  code: z.templateLiteral([z.string(), ':', z.string()]),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
});

const APP_ERROR_CODES: Partial<Record<FunctionsErrorCode, AppError['code']>> = {
  'functions/unauthenticated': 'auth:signInRequired',
  'functions/permission-denied': 'auth:permissionDenied',
  // The SDK reports a failed fetch as `internal`, like a crash of the function.
  'functions/internal': 'auth:serverUnreachable',
  'functions/unavailable': 'auth:serverUnreachable',
  'functions/deadline-exceeded': 'auth:serverUnreachable',
};

function convertError(cause: FunctionsError): Error {
  const details = appErrorDetailsSchema.safeParse(cause.details);
  if (details.success) return new AppError(details.data.code, details.data.parameters, { cause });
  const code = APP_ERROR_CODES[cause.code as FunctionsErrorCode];
  return code ? new AppError(code, {}, { cause }) : cause;
}

/** Calls a Cloud Function. A refusal or a connection failure rejects with an AppError. */
export async function callFunction<Output = void>(
  { functions }: Pick<FirebaseConnection, 'functions'>,
  functionName: string,
  input: unknown,
): Promise<Output> {
  try {
    return (await httpsCallable<unknown, Output>(functions, functionName)(input)).data;
  } catch (error) {
    throw convertError(error as FunctionsError);
  }
}
