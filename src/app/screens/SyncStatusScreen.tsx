import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictCard } from '@/components/sync/ConflictCard';
import { formatSyncState, SYNC_APPEARANCE } from '@/components/sync/syncAppearance';
import { UnsentWork } from '@/components/sync/UnsentWork';
import {
  Button,
  Card,
  Column,
  ErrorBanner,
  Icon,
  MainButton,
  Page,
  Row,
  Section,
  Text,
} from '@/components/ui';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useNotifications } from '@/hooks/useNotifications';

/** Later conflicts appear as these are dismissed. */
const MAX_CONFLICT_COUNT = 20;

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { replica, requestSync } = useMemberSession();
  const { requestConfirmation, showError } = useNotifications();
  const status = useSyncStatus();
  const { state, conflicts, error } = status;
  const { icon, color } = SYNC_APPEARANCE[state];

  async function confirmDismissAll(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('conflict.dismissAllTitle', { count: conflicts.length }),
      message: t('conflict.dismissAllMessage'),
      confirmLabel: t('conflict.dismissAll'),
    });
    if (isConfirmed) await replica.dismissConflicts(conflicts).catch(showError);
  }

  return (
    <Page
      title={t('title')}
      actions={
        <MainButton icon="sync" label={t('syncNow')} isDisabled={state === 'synced'} onPress={requestSync} />
      }
    >
      <Card testID="sync-summary">
        <Row gap="lg" role="status">
          <Icon name={icon} size={40} color={color} />
          <Column gap="xs" isFlexible>
            <Text variant="title">{formatSyncState(t, status)}</Text>
            <Text variant="secondary" color="mutedText">
              {t(`descriptions.${state}`)}
            </Text>
          </Column>
        </Row>
        <ErrorBanner error={error} />
      </Card>
      <UnsentWork />
      {conflicts.length > 0 && (
        <Section
          title={t('conflict.title')}
          actions={
            conflicts.length > 1 && (
              <Button variant="text" label={t('conflict.dismissAll')} onPress={confirmDismissAll} />
            )
          }
        >
          {conflicts.slice(0, MAX_CONFLICT_COUNT).map((conflict) => (
            <ConflictCard key={conflict.change.id} conflict={conflict} />
          ))}
          {conflicts.length > MAX_CONFLICT_COUNT && (
            <Text color="mutedText">
              {t('moreChanges', { count: conflicts.length - MAX_CONFLICT_COUNT })}
            </Text>
          )}
        </Section>
      )}
    </Page>
  );
}
