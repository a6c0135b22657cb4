import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/auth/useSession';
import { useServices } from '@/hooks/useServices';
import { signInAsTestMember } from './backend/testLogin';

declare global {
  var mapboxTokenForTest: string | undefined;
  var signInForTest: ((memberId: string) => Promise<void>) | undefined;
  var setLanguageForTest: ((language: string) => void) | undefined;
}

/** Lets a browser test sign in to an organization of its own, and change the language without leaving a screen. */
export function BrowserTestApi(): null {
  const services = useServices();
  const { i18n } = useTranslation();
  const isSessionKnown = useSession().status !== 'loading';
  useEffect(() => {
    if (!isSessionKnown) return;
    globalThis.signInForTest = (memberId) => signInAsTestMember(services, memberId);
    globalThis.setLanguageForTest = (language) => {
      void i18n.changeLanguage(language);
      document.documentElement.lang = language;
    };
  }, [services, i18n, isSessionKnown]);
  return null;
}
