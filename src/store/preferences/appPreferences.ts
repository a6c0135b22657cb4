import { z } from 'zod';
import { type Language, LANGUAGES } from '@/i18n/createI18n';
import { idSchema } from '@/types/primitives';
import type { Preference } from './preferences';

export const languagePreference: Preference<Language | 'device'> = {
  key: 'language',
  schema: z.enum([...LANGUAGES, 'device']),
  defaultValue: 'device',
};

/** Per member and site. */
export const selectedSectionPreference: Preference<string | undefined> = {
  key: 'selected-section',
  schema: idSchema,
  defaultValue: undefined,
};

/** Per member and site. */
export const chatDraftPreference: Preference<string> = {
  key: 'chat-draft',
  schema: z.string(),
  defaultValue: '',
};
