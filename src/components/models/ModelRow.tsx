import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BYTES_PER_MEGABYTE } from '@/domain/bytes';
import { formatDate } from '@/domain/text/dates';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { useMediaLibrary } from '@/hooks/media/useMediaLibrary';
import { useUploadStatus } from '@/hooks/media/useUploadStatus';
import { useNotifications } from '@/hooks/useNotifications';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { SplatModel } from '@/types/records/splatModel';
import { UploadNotice } from '../media/UploadNotice';
import { DeleteRecordButton } from '../records/DeleteRecordButton';
import { Column, Icon, Row, Text, Touchable } from '../ui';

interface ModelRowProps {
  model: SplatModel;
  isSelected: boolean;
  onSelect: () => void;
}

export function ModelRow({ model, isSelected, onSelect }: ModelRowProps): ReactElement {
  const { t } = useTranslation('models');
  const styles = useStyles();
  const library = useMediaLibrary();
  const getMemberName = useMemberName();
  const { showError } = useNotifications();
  const paths = [model.storage_path];
  const isSent = useUploadStatus(paths) === 'sent';
  const megabytes = Math.max(0.1, model.size_bytes / BYTES_PER_MEGABYTE).toFixed(1);
  return (
    <Column gap="none" style={[styles.row, isSelected && styles.selected]} testID="model-row">
      <Row gap="none">
        <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.target}>
          <Icon name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'} color="accent" />
          <Column gap="none" isFlexible>
            <Text numberOfLines={2}>{model.name}</Text>
            <Text variant="caption" color="mutedText">
              {`${formatDate(model.updated_at)} · ${megabytes} MB · ${getMemberName(model.owner_id)}`}
            </Text>
          </Column>
        </Touchable>
        <DeleteRecordButton
          table="splat_models"
          record={model}
          title={t('delete.title', { name: model.name })}
          message={t('delete.message')}
          onDeleted={() => library.removeFiles(paths).catch(showError)}
        />
      </Row>
      {!isSent && (
        <Row style={styles.notice}>
          <UploadNotice paths={paths} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  selected: { backgroundColor: palette.accentSurface },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  notice: { paddingLeft: 36, paddingBottom: spacing.sm },
}));
