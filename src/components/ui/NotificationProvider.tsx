import { type PropsWithChildren, type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ConfirmationRequest, type Notifications, NotificationsContext } from '@/hooks/useNotifications';
import { translateError } from '@/i18n/messages';
import { ConfirmationDialog } from './ConfirmationDialog';
import { NotificationHostsContext } from './NotificationHost';
import { Toast, type ToastContent } from './Toast';

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

export function NotificationProvider({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  const [confirmations, setConfirmations] = useState<PendingConfirmation[]>([]);
  const [toast, setToast] = useState<ToastContent>();
  const [hostIds, setHostIds] = useState<string[]>([]);

  const notifications = useMemo<Notifications>(
    () => ({
      requestConfirmation: (request) =>
        new Promise((resolve) => setConfirmations((queue) => [...queue, { request, resolve }])),
      showToast: (message) => setToast({ message, isError: false }),
      showError: (error) => setToast({ message: translateError(i18n, error), isError: true }),
    }),
    [i18n],
  );
  const closeToast = useCallback(() => setToast(undefined), []);
  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  function answerConfirmation(isConfirmed: boolean): void {
    confirmations[0].resolve(isConfirmed);
    setConfirmations(confirmations.slice(1));
  }

  const content = (
    <>
      {confirmations.length > 0 && (
        <ConfirmationDialog request={confirmations[0].request} onAnswer={answerConfirmation} />
      )}
      {toast && <Toast toast={toast} onClose={closeToast} />}
    </>
  );
  return (
    <NotificationsContext value={notifications}>
      <NotificationHostsContext value={{ content, topHostId: hostIds.at(-1), registerHost }}>
        {children}
        {hostIds.length === 0 && content}
      </NotificationHostsContext>
    </NotificationsContext>
  );
}
