import { AppError } from '@/domain/AppError';
import { createI18n } from '@/i18n/createI18n';
import { translateError } from '@/i18n/messages';

/** The app's translations, in the language of the terminal's locale. */
export const commandI18n = createI18n(
  Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ja') ? 'ja' : 'en',
);

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value));
}

/** Runs a command-line tool. A failure prints the app's message on standard error and sets exit code 1. */
export function runCommand(execute: () => Promise<void> | void): void {
  Promise.resolve()
    .then(execute)
    .catch((error: Error) => {
      console.error(error instanceof AppError ? translateError(commandI18n, error) : error.message);
      process.exitCode = 1;
    });
}
