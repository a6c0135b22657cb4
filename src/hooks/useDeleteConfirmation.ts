import { useTranslation } from 'react-i18next';
import { type ConfirmationRequest, useNotifications } from './useNotifications';

type DeleteConfirmation = (request: Pick<ConfirmationRequest, 'title' | 'message'>) => Promise<boolean>;

/** The returned function resolves to whether the user pressed Delete. */
export function useDeleteConfirmation(): DeleteConfirmation {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  return (request) =>
    requestConfirmation({ ...request, confirmLabel: t('actions.delete'), isDestructive: true });
}
