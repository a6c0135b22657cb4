import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { enableUnloadWarning } from '@/services/unloadWarning';
import { useNotifications } from '../useNotifications';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before a screen with unsaved input closes or its page reloads. Call the returned function before navigating
 * after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabledRef = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => (hasUnsavedInput ? enableUnloadWarning() : undefined), [hasUnsavedInput]);
  return () => {
    isDisabledRef.current = true;
  };
}
