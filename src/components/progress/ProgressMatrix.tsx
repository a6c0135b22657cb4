import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { INITIAL_PROGRESS } from '@/domain/progress/progressStatus';
import {
  getProgressCellId,
  isOpenAssignment,
  isProcessInSection,
  summarizeProgress,
} from '@/domain/progress/progressSummary';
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

function MatrixLabel({ title, caption }: { title?: string; caption?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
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
    // At 360 px, the edge of a third column shows that the matrix scrolls sideways.
    rowHeaderWidth: isPhone ? 100 : 220,
    columnHeaderHeight: 60 * scale,
    minColumnWidth: 118 * scale,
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

  function formatSectionPercent(sectionId: string): string | undefined {
    const cells = processes.flatMap(({ id }) => findCell(getProgressCellId(sectionId, id)) ?? []);
    const { percent } = summarizeProgress([sectionId], processes, cells, memberId);
    return percent === undefined ? undefined : `${percent}%`;
  }

  return (
    <>
      <VirtualGrid
        rows={processes}
        columns={sections}
        metrics={metrics}
        corner={<MatrixLabel caption={t('process')} />}
        renderColumnHeader={({ id, name }) => <MatrixLabel title={name} caption={formatSectionPercent(id)} />}
        renderRowHeader={({ name, section_id }) => (
          <MatrixLabel
            title={name}
            caption={sections.find(({ id }) => id === section_id)?.name ?? t('common')}
          />
        )}
        renderCell={(process, section) => {
          if (!isProcessInSection(process, section.id)) return <MatrixLabel caption={t('notApplicable')} />;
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
  label: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
}));
