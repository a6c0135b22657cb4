import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeVectorLength } from '@/domain/geometry/vector';
import { getPointSource } from '@/domain/measurement/pointSource';
import { exceedsTolerance } from '@/domain/restoration/helmert';
import { listMovedMarkerNames } from '@/domain/restoration/solution';
import { useRecordLookup } from '@/hooks/records/useRecords';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { ControlPair, FittedPair, RestorationSolution } from '@/types/records/restorationJob';
import { CheckboxRow, Column, IconButton, ListRow, Row, StatusChip, Text } from '../ui';

function PairResidual({ pair, solution }: { pair: FittedPair; solution: RestorationSolution }): ReactElement {
  const { t } = useTranslation('restoration');
  const isMoved = listMovedMarkerNames(solution).includes(pair.recorded_id);
  const isFlagged = pair.is_included && exceedsTolerance(pair.residual, solution.tolerance_mm / 1000);
  return (
    <Column gap="none" align="flex-end">
      <Text variant="numeric" color={isFlagged ? 'danger' : 'text'}>
        {(computeVectorLength(pair.residual) * 1000).toFixed(1)} mm
      </Text>
      <Row gap="xs">
        {isMoved && <StatusChip severity="danger" icon="wrong-location" label={t('fit.moved')} />}
        {isFlagged && !isMoved && <StatusChip severity="warning" label={t('fit.overTolerance')} />}
        {!pair.is_included && <StatusChip severity="neutral" label={t('fit.excluded')} />}
      </Row>
    </Column>
  );
}

interface PairListProps {
  pairs: ControlPair[];
  /** Of `pairs`, in the same order. */
  solution: RestorationSolution | undefined;
  onToggle: (pair: ControlPair) => void;
  onEdit: (pair: ControlPair) => void;
}

/** One tap on a row includes or excludes its pair. */
export function PairList({ pairs, solution, onToggle, onEdit }: PairListProps): ReactElement {
  const { t } = useTranslation(['restoration', 'points']);
  const styles = useStyles();
  const findPoint = useRecordLookup('points');
  return (
    <Column gap="none">
      {pairs.map((pair, index) => {
        const point = findPoint(pair.measured_id);
        const fix = t(`points:fixes.${point ? getPointSource(point) : 'manual'}`);
        return (
          <Row key={pair.recorded_id} gap="xs" style={styles.row} testID={`pair-${pair.recorded_id}`}>
            <Column isFlexible>
              <CheckboxRow
                label={pair.recorded_id}
                description={t('fit.pairSummary', { name: pair.measured_name, fix })}
                isChecked={pair.is_included}
                onChange={() => onToggle(pair)}
              />
            </Column>
            {solution && <PairResidual pair={solution.control_pairs[index]} solution={solution} />}
            <IconButton
              icon="edit"
              color="mutedText"
              label={t('fit.editPair', { name: pair.recorded_id })}
              onPress={() => onEdit(pair)}
            />
          </Row>
        );
      })}
    </Column>
  );
}

export function SavedPairList({ solution }: { solution: RestorationSolution }): ReactElement {
  const { t } = useTranslation('restoration');
  return (
    <Column gap="none">
      {solution.control_pairs.map((pair) => (
        <ListRow
          key={pair.recorded_id}
          title={pair.recorded_id}
          description={`${t('fit.measuredPoint')} ${pair.measured_name}`}
          indicator={<PairResidual pair={pair} solution={solution} />}
        />
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { paddingVertical: spacing.xs, borderBottomWidth: 1, borderColor: palette.border },
}));
