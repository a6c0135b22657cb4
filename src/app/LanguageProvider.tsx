import { type PropsWithChildren, type ReactElement, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { createI18n } from '@/i18n/createI18n';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    // Without it a browser can draw kanji with Chinese glyph forms.
    if (Platform.OS === 'web') globalThis.document.documentElement.lang = language;
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
