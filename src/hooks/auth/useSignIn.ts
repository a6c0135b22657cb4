import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInAttempt } from '@/services/auth/signInService';
import { serverLanguageSchema } from '@/types/signIn';
import { useServices } from '../useServices';

type SignInState =
  | { step: 'email' | 'requesting'; attempt?: undefined; error?: unknown }
  | { step: 'code' | 'exchanging'; attempt: SignInAttempt; error?: unknown };

interface SignInFlow {
  /** The address that a code was sent to; undefined before that. */
  codeRecipient: string | undefined;
  isBusy: boolean;
  error: unknown;
  requestCode(email: string): Promise<void>;
  showCodePage(): void;
  restartSignIn(): void;
}

export function useSignIn(): SignInFlow {
  const { t, i18n } = useTranslation('auth');
  const { signIn } = useServices();
  const [state, setState] = useState<SignInState>({ step: 'email' });

  async function exchangeCode(attempt: SignInAttempt, authorizationCode: string): Promise<void> {
    setState({ step: 'exchanging', attempt });
    // Both codes are used up by now, so a failure needs a new attempt.
    await signIn
      .completeSignIn(attempt, authorizationCode)
      .catch((error) => setState({ step: 'email', error }));
  }

  async function openCodePage(attempt: SignInAttempt): Promise<void> {
    setState({ step: 'code', attempt });
    try {
      const authorizationCode = await signIn.promptForCode(attempt);
      if (authorizationCode !== undefined) await exchangeCode(attempt, authorizationCode);
    } catch (error) {
      setState((current) => (current.attempt === attempt ? { step: 'code', attempt, error } : current));
    }
  }

  return {
    codeRecipient: state.attempt?.email,
    isBusy: state.step === 'requesting' || state.step === 'exchanging',
    error: state.error,
    async requestCode(email) {
      if (state.step !== 'email') return;
      setState({ step: 'requesting' });
      signIn.popup?.open(t('sendingCode'));
      try {
        await openCodePage(await signIn.requestCode(email, serverLanguageSchema.parse(i18n.language)));
      } catch (error) {
        signIn.popup?.close();
        setState({ step: 'email', error });
      }
    },
    showCodePage() {
      if (state.step !== 'code') return;
      if (signIn.popup?.isOpen()) return signIn.popup.focus();
      signIn.popup?.open();
      void openCodePage(state.attempt);
    },
    restartSignIn() {
      signIn.popup?.close();
      setState({ step: 'email' });
    },
  };
}
