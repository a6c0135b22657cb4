import { useTranslation } from 'react-i18next';
import { useLanguage } from '../useLanguage';
import { useNotifications } from '../useNotifications';
import { useAdminApi } from './useAdminApi';

/** The returned function reports its outcome as a notification and never rejects. */
export function useSendInvitation(): (memberId: string) => Promise<void> {
  const { t } = useTranslation('admin');
  const language = useLanguage();
  const { sendInvitation } = useAdminApi();
  const { showToast, showError } = useNotifications();
  return (memberId) =>
    sendInvitation({ member_id: memberId, language }).then(() => showToast(t('invitation.sent')), showError);
}
