import { useLocales } from 'expo-localization';
import { z } from 'zod';
import { type Language, LANGUAGES } from '@/i18n/createI18n';
import { parsePreference, type Preference } from '@/store/preferences/preferences';
import { useAppSelector } from './useStore';

export const languagePreference: Preference<Language | 'device'> = {
  key: 'language',
  schema: z.enum([...LANGUAGES, 'device']),
  defaultValue: 'device',
};

export function useLanguage(): Language {
  const [deviceLocale] = useLocales();
  const choice = parsePreference(
    languagePreference,
    useAppSelector((state) => state.preferences[languagePreference.key]),
  );
  if (choice !== 'device') return choice;
  return deviceLocale.languageCode === 'ja' ? 'ja' : 'en';
}
