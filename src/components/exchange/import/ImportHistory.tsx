import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/domain/text/dates';
import { useCanChange, useMemberName } from '@/hooks/directory/useDirectory';
import { useUndoImport } from '@/hooks/exchange/useUndoImport';
import { useSectionRecords, useSiteRecords } from '@/hooks/records/useRecords';
import { Card, Column, ErrorBanner, IconButton, ListRow, Text } from '../../ui';

/** The section's imports and the site's parcel backgrounds, newest first. Only the owner can undo one. */
export function ImportHistory(): ReactElement {
  const { t } = useTranslation('cad');
  const getMemberName = useMemberName();
  const canChange = useCanChange();
  const undo = useUndoImport();
  const imports = useSectionRecords('imports').map((record) => ({
    record,
    name: record.file_name,
    time: record.imported_at,
    icon: 'description' as const,
  }));
  const parcelMaps = useSiteRecords('backgrounds')
    .filter(({ type }) => type === 'parcel')
    .map((record) => ({ record, name: record.name, time: record.updated_at, icon: 'map' as const }));
  const entries = [...imports, ...parcelMaps].sort((left, right) => right.time - left.time);
  return (
    <Card title={t('history.title')} testID="import-history">
      <ErrorBanner error={undo.error} />
      {entries.length === 0 ? (
        <Text variant="secondary" color="mutedText">
          {t('history.empty')}
        </Text>
      ) : (
        <Column gap="none">
          {entries.map(({ record, name, time, icon }) => (
            <ListRow
              key={record.id}
              icon={icon}
              title={name}
              description={`${formatDateTime(time)} · ${getMemberName(record.owner_id)}`}
              actions={
                <IconButton
                  icon="undo"
                  label={t('undo.label', { name })}
                  isDisabled={!canChange(record) || undo.isBusy}
                  onPress={() => undo.run(record)}
                />
              }
            />
          ))}
        </Column>
      )}
    </Card>
  );
}
