import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { AppError } from '@/domain/AppError';
import { createI18n } from './createI18n';
import * as en from './en';
import * as ja from './ja';
import { translateError } from './messages';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(messages: object) {
  const entries = flattenMessages(messages);
  return Object.fromEntries(entries.map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]));
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(ja));
});

it('has a message for every error code in the source', () => {
  const messageKeys = new Set(flattenMessages(ja).map(([key]) => key.replace(/_(one|other)$/, '')));
  const errorKeys = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test|\.generated)\.tsx?$/.test(path))
    .flatMap((path) => [...readFileSync(`src/${path}`, 'utf8').matchAll(/AppError\(\s*'(\w+):([\w.]+)'/g)])
    .map(([, namespace, name]) => `${namespace}.errors.${name}`);
  expect(errorKeys).toContain('common.errors.saveFailed');
  expect(errorKeys.filter((key) => !messageKeys.has(key))).toEqual([]);
});

it('translates an AppError and quotes any other error as plain text', () => {
  const i18n = createI18n('en');
  expect(translateError(i18n, new AppError('common:offline'))).toBe('This needs a connection');
  expect(translateError(i18n, new Error('$t(appName) {{detail}}'))).toContain('($t(appName) {{detail}})');
});
