import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CellProgress } from '@/domain/progress/progressStatus';
import { radii, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import type { WorkSection } from '@/types/directory';
import type { WorkProcess } from '@/types/records/workProcess';
import { Icon, Row, Text, Touchable } from '../ui';
import { SEVERITY_APPEARANCE } from '../ui/severity';
import { STATUS_APPEARANCE } from './statusAppearance';

export interface CellAddress {
  process: WorkProcess;
  section: WorkSection;
}

interface MatrixCellProps extends CellAddress {
  progress: CellProgress;
  assigneeName: string | undefined;
  /** Marks the signed-in member's unfinished work. */
  isHighlighted: boolean;
  onPress: (address: CellAddress) => void;
}

export const MatrixCell = memo(function MatrixCell({
  process,
  section,
  progress,
  assigneeName,
  isHighlighted,
  onPress,
}: MatrixCellProps): ReactElement {
  const { t } = useTranslation('progress');
  const palette = usePalette();
  const { status, percent, note } = progress;
  const { severity, icon } = STATUS_APPEARANCE[status];
  const { content, fill } = SEVERITY_APPEARANCE[severity];
  const statusLabel = t(`statuses.${status}`);
  return (
    <Touchable
      aria-label={`${process.name}, ${section.name}: ${statusLabel} ${percent}% ${assigneeName ?? ''}`.trim()}
      onPress={() => onPress({ process, section })}
      style={[styles.cell, { backgroundColor: palette[fill] }]}
    >
      <Row gap="xs">
        <Icon name={icon} size={16} color={content} />
        <Text variant="label" color={content} numberOfLines={1} style={styles.flexible}>
          {statusLabel}
        </Text>
      </Row>
      <Row gap="sm">
        <Text variant="numeric">{percent}%</Text>
        <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.flexible}>
          {note}
        </Text>
      </Row>
      {assigneeName !== undefined && (
        <Row gap="xs">
          <Icon name="person" size={14} color="mutedText" />
          <Text variant="caption" numberOfLines={1} style={styles.flexible}>
            {assigneeName}
          </Text>
        </Row>
      )}
      {isHighlighted && <View style={[styles.outline, { borderColor: palette.accent }]} />}
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[content] }]} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    margin: 2,
    paddingHorizontal: spacing.sm,
    paddingTop: 6,
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
  flexible: { flex: 1 },
  outline: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: radii.chip },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 4 },
});
