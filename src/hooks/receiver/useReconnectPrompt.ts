import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '@/i18n/messages';
import { useNotifications } from '../useNotifications';
import { useServices } from '../useServices';

/** Offers to reconnect, above any screen or dialog, when the link is lost and no longer retried. */
export function useReconnectPrompt(): void {
  const { t, i18n } = useTranslation('receiver');
  const { receiver } = useServices();
  const { requestConfirmation } = useNotifications();
  useEffect(
    () =>
      receiver.linkState.subscribe(async ({ status, error }) => {
        if (status !== 'lost') return;
        const name = receiver.profile.getValue()?.name;
        const isConfirmed = await requestConfirmation({
          title: t('lostDialog.title'),
          message: `${name}\n${translateError(i18n, error)}\n\n${t('lostDialog.hint')}`,
          confirmLabel: t('actions.reconnect'),
          cancelLabel: t('lostDialog.dismiss'),
        });
        if (isConfirmed) receiver.reconnect();
      }),
    [receiver, requestConfirmation, t, i18n],
  );
}
