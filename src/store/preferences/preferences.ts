import type { z } from 'zod';
import { AppError } from '@/domain/AppError';
import { FORMAT_VERSION } from '@/types/directory';
import type { AppThunk } from '../createStore';
import { preferencesSlice } from './preferencesSlice';

/** A small value that stays on this device: a setting or a draft. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

const STORAGE_PREFIX = `v${FORMAT_VERSION}/preferences/`;
const { setPreferences } = preferencesSlice.actions;

export function getPreferenceKey({ key }: Preference<unknown>, scope?: string): string {
  return scope === undefined ? key : `${key}/${scope}`;
}

export function parsePreference<Value>(
  { schema, defaultValue }: Preference<Value>,
  json: string | undefined,
): Value {
  if (json === undefined) return defaultValue;
  const result = schema.safeParse(JSON.parse(json));
  return result.success ? result.data : defaultValue;
}

export function loadPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const keys = await storage.listKeys(STORAGE_PREFIX);
    const values = await storage.getMany(keys);
    const entries = keys.map((key, index) => [key.slice(STORAGE_PREFIX.length), values[index]]);
    dispatch(setPreferences(Object.fromEntries(entries)));
  };
}

export function savePreference<Value>(
  preference: Preference<Value>,
  value: Value,
  scope?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const key = getPreferenceKey(preference, scope);
    const json = JSON.stringify(value ?? null);
    dispatch(setPreferences({ [key]: json }));
    try {
      await storage.setMany([[STORAGE_PREFIX + key, json]]);
    } catch (cause) {
      throw new AppError('common:saveFailed', {}, { cause });
    }
  };
}
