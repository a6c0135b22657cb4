import { useLocales } from 'expo-localization';
import type { Language } from '@/i18n/createI18n';
import { languagePreference } from '@/store/preferences/appPreferences';
import { parsePreference } from '@/store/preferences/preferences';
import { useAppSelector } from './useStore';

export function useLanguage(): Language {
  const [deviceLocale] = useLocales();
  const choice = parsePreference(
    languagePreference,
    useAppSelector((state) => state.preferences[languagePreference.key]),
  );
  if (choice !== 'device') return choice;
  return deviceLocale.languageCode === 'ja' ? 'ja' : 'en';
}
