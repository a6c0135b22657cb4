import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '@/domain/AppError';
import { groupByKey } from '@/domain/collections';
import { getScopeKey, getSiteScope } from '@/domain/records/scopes';
import { formatDateTime } from '@/domain/text/dates';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import type { OutboxEntry } from '@/services/sync/outboxes';
import type { RefusalNotice } from '@/types/sync';
import { Button, Card, ListRow, Row, Section } from '../ui';
import { ChangeList, ExportChangesButtons } from './ChangeList';
import { RefusalCard } from './RefusalCard';
import { useChangeText } from './useChangeText';

/** A day's points that were refused for one reason are retried or exported with one tap. */
function groupRefusals(refusals: readonly RefusalNotice[]): RefusalNotice[][] {
  const groups = groupByKey(
    refusals,
    ({ change, reason }) => getScopeKey(change.scope) + JSON.stringify(reason),
  );
  return [...groups.values()];
}

function RefusedChanges({ refusals }: { refusals: RefusalNotice[] }): ReactElement {
  const { replica } = useMemberSession();
  const changes = refusals.map(({ change }) => change);
  const { code, parameters } = refusals[0].reason;
  return (
    <RefusalCard
      reason={new AppError(code, parameters)}
      exportButtons={<ExportChangesButtons changes={changes} />}
      onRetry={() => replica.retryRefusals(refusals)}
      onDiscard={() => replica.discardRefusals(refusals)}
    >
      <ChangeList changes={changes} />
    </RefusalCard>
  );
}

function OutboxRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const { formatRecord, formatLocation } = useChangeText();
  return (
    <ListRow
      icon={entry.kind === 'message' ? 'chat-bubble-outline' : 'upload-file'}
      title={formatRecord(entry.kind, entry.name)}
      description={`${formatLocation(getSiteScope(entry.siteId))} · ${formatDateTime(entry.createdAt)}`}
    />
  );
}

function RefusedOutboxEntry({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation('sync');
  const { files } = useServices();
  const { showError } = useNotifications();
  const memberId = useDirectory().roles.id;
  const { outbox, id } = entry;
  const exportEntry = async (): Promise<void> => files.shareFile(await outbox.exportItem(memberId, id));
  return (
    <RefusalCard
      reason={entry.error}
      exportButtons={
        <Button
          variant="text"
          icon="file-download"
          label={t('exportItem')}
          onPress={() => exportEntry().catch(showError)}
        />
      }
      onRetry={async () => outbox.retryItem(memberId, id)}
      onDiscard={() => outbox.discardItem(memberId, id)}
    >
      <OutboxRow entry={entry} />
    </RefusalCard>
  );
}

/** Everything that exists only on this device: first what was refused, then what waits. */
export function UnsentWork(): ReactElement {
  const { t } = useTranslation('sync');
  const { pendingChanges, refusals, outboxEntries, pendingCount, refusedCount } = useSyncStatus();
  return (
    <>
      {refusedCount > 0 && (
        <Section title={t('refused.title')}>
          {groupRefusals(refusals).map((group) => (
            <RefusedChanges key={group[0].change.id} refusals={group} />
          ))}
          {outboxEntries.map(
            (entry) => entry.error !== undefined && <RefusedOutboxEntry key={entry.id} entry={entry} />,
          )}
        </Section>
      )}
      {pendingCount > 0 && (
        <Section title={t('pending.title')}>
          <Card testID="pending-changes">
            {outboxEntries.map(
              (entry) => entry.error === undefined && <OutboxRow key={entry.id} entry={entry} />,
            )}
            {pendingChanges.length > 0 && (
              <>
                <ChangeList changes={pendingChanges} />
                <Row canWrap gap="none">
                  <ExportChangesButtons changes={pendingChanges} />
                </Row>
              </>
            )}
          </Card>
        </Section>
      )}
    </>
  );
}
