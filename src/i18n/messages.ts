import type { i18n as I18n } from 'i18next';
import { AppError, type ErrorParameters } from '@/domain/AppError';
import type { Diagnostic } from '@/domain/cad/drawing';
import type * as ja from './ja';

type KeyPath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string ? Key : `${Key}.${KeyPath<Messages[Key]>}`;
}[keyof Messages & string];

/** A key with its namespace, for text that is declared outside a component. */
export type MessageKey = {
  [Namespace in keyof typeof ja]: `${Namespace}:${KeyPath<(typeof ja)[Namespace]>}`;
}[keyof typeof ja];

export function translateKey(i18n: I18n, key: MessageKey, parameters: ErrorParameters = {}): string {
  const translate = i18n.t as (key: string, options: object) => string;
  return translate(key, { replace: parameters, count: parameters.count });
}

export function translateError(i18n: I18n, error: unknown): string {
  if (error instanceof AppError) {
    return translateKey(i18n, error.code.replace(':', ':errors.') as MessageKey, error.parameters);
  }
  return i18n.t('errors.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}

export function translateDiagnostic(i18n: I18n, { code, parameters }: Diagnostic): string {
  return translateKey(i18n, code.replace(':', ':diagnostics.') as MessageKey, parameters);
}
