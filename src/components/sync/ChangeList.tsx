import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { encodeChangesJson, encodePointChangesCsv, listPointChanges } from '@/domain/records/exportChanges';
import { formatDateTime } from '@/domain/text/dates';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import type { PendingChange } from '@/types/sync';
import { Button, Column, ListRow } from '../ui';
import { useChangeText } from './useChangeText';

interface ChangesProps {
  changes: readonly PendingChange[];
}

const MAX_ROW_COUNT = 30;
const OPERATION_ICONS = { insert: 'add-circle-outline', update: 'edit', delete: 'delete-outline' } as const;

export function ChangeList({ changes }: ChangesProps): ReactElement {
  const { t } = useTranslation('sync');
  const { formatChange, formatLocation } = useChangeText();
  const recordChanges = changes.filter(({ table }) => table !== 'chunks');
  const hiddenCount = recordChanges.length - MAX_ROW_COUNT;
  return (
    <Column gap="none">
      {recordChanges.slice(0, MAX_ROW_COUNT).map((change) => (
        <ListRow
          key={change.id}
          icon={OPERATION_ICONS[change.op]}
          title={formatChange(change)}
          description={`${formatLocation(change.scope)} · ${formatDateTime(change.created_at)}`}
        />
      ))}
      {hiddenCount > 0 && <ListRow icon="more-horiz" title={t('moreChanges', { count: hiddenCount })} />}
    </Column>
  );
}

export function ExportChangesButtons({ changes }: ChangesProps): ReactElement {
  const { t } = useTranslation('sync');
  const { files } = useServices();
  const { showError } = useNotifications();
  const shareFile = (name: string, mimeType: string, content: Uint8Array): Promise<void> =>
    files.shareFile({ name, mimeType, content }).catch(showError);
  return (
    <>
      {listPointChanges(changes).length > 0 && (
        <Button
          variant="text"
          icon="file-download"
          label={t('exportPoints')}
          onPress={() => shareFile('kuimori-points.csv', 'text/csv', encodePointChangesCsv(changes))}
        />
      )}
      <Button
        variant="text"
        icon="file-download"
        label={t('exportAll')}
        onPress={() => shareFile('kuimori-changes.json', 'application/json', encodeChangesJson(changes))}
      />
    </>
  );
}
