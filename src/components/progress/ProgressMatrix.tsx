import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { INITIAL_PROGRESS } from '@/domain/progress/progressStatus';
import { getProgressCellId, isOpenAssignment, isProcessInSection } from '@/domain/progress/progressSummary';
import { useDirectory, useMemberName } from '@/hooks/directory/useDirectory';
import { useRecordLookup } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { MAX_FONT_SCALE, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { WorkProcess } from '@/types/records/workProcess';
import { Text } from '../ui';
import { CellDialog } from './CellDialog';
import { type CellAddress, MatrixCell } from './MatrixCell';
import { type GridMetrics, VirtualGrid } from './VirtualGrid';

function MatrixHeader({ title, caption }: { title?: string; caption?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {title !== undefined && (
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
      )}
      {caption !== undefined && (
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </View>
  );
}

function useGridMetrics(): GridMetrics {
  const isPhone = useLayoutSize() === 'phone';
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return {
    rowHeaderWidth: isPhone ? 108 : 220,
    columnHeaderHeight: 48 * scale,
    minColumnWidth: 124 * scale,
    maxColumnWidth: 420,
    rowHeight: 78 * scale,
  };
}

export function ProgressMatrix({ processes }: { processes: readonly WorkProcess[] }): ReactElement {
  const { t } = useTranslation('progress');
  const { sections } = useOpenSite();
  const findCell = useRecordLookup('progress_cells');
  const memberId = useDirectory().roles.id;
  const getMemberName = useMemberName();
  const metrics = useGridMetrics();
  const [openAddress, setOpenAddress] = useState<CellAddress>();
  return (
    <>
      <VirtualGrid
        rows={processes}
        columns={sections}
        metrics={metrics}
        corner={<MatrixHeader caption={t('process')} />}
        renderColumnHeader={({ name }) => <MatrixHeader title={name} />}
        renderRowHeader={({ name, section_id }) => (
          <MatrixHeader
            title={name}
            caption={sections.find(({ id }) => id === section_id)?.name ?? t('common')}
          />
        )}
        renderCell={(process, section) => {
          if (!isProcessInSection(process, section.id)) return null;
          const progress = findCell(getProgressCellId(section.id, process.id)) ?? INITIAL_PROGRESS;
          const assigneeName = progress.assignee_id && getMemberName(progress.assignee_id);
          return (
            <MatrixCell
              {...{ process, section, progress, assigneeName }}
              isHighlighted={isOpenAssignment(progress, memberId)}
              onPress={setOpenAddress}
            />
          );
        }}
      />
      {openAddress && <CellDialog {...openAddress} onClose={() => setOpenAddress(undefined)} />}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
}));
