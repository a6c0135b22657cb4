import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import { Button, Card, ErrorBanner, Row } from '../ui';

interface RefusalCardProps extends PropsWithChildren {
  reason: unknown;
  exportButtons: ReactNode;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function RefusalCard({
  reason,
  exportButtons,
  onRetry,
  onDiscard,
  children,
}: RefusalCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const { requestConfirmation, showError } = useNotifications();
  const retry = useAsyncAction(() => onRetry().catch(showError));

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('refused.discardTitle'),
      message: t('refused.discardMessage'),
      confirmLabel: t('refused.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard().catch(showError);
  }

  return (
    <Card testID="refused-changes">
      <ErrorBanner error={reason} />
      {children}
      <Row canWrap justify="space-between">
        <Row>
          <Button icon="refresh" label={t('refused.retry')} isBusy={retry.isBusy} onPress={retry.run} />
          <Button
            variant="danger"
            label={t('refused.discard')}
            isDisabled={retry.isBusy}
            onPress={confirmDiscard}
          />
        </Row>
        <Row canWrap gap="none" style={{ flexShrink: 1 }}>
          {exportButtons}
        </Row>
      </Row>
    </Card>
  );
}
