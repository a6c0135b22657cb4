import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '@/hooks/usePreference';
import { languagePreference } from '@/store/preferences/appPreferences';
import { ChoiceChips, Section } from '../ui';

export function LanguageSetting(): ReactElement {
  const { t } = useTranslation('settings');
  const [language, setLanguage] = usePreference(languagePreference);
  // Each language is named in itself, so that a user can find it from the other one.
  const options = [
    { value: 'device', label: t('language.device') },
    { value: 'ja', label: '日本語' },
    { value: 'en', label: 'English' },
  ] as const;
  return (
    <Section title={t('language.title')}>
      <ChoiceChips
        label={t('language.title')}
        isLabelHidden
        options={options}
        value={language}
        onChange={setLanguage}
      />
    </Section>
  );
}
