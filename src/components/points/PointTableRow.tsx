import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPosition } from '@/domain/measurement/pointText';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Column, Icon, Row, Text, Touchable } from '../ui';
import { PointFixChip } from './PointFixChip';
import { getCellStyle, type PointColumn } from './usePointColumns';

/** A press has these in a browser only. */
export type ModifierKeys = Partial<Pick<MouseEvent, 'shiftKey' | 'ctrlKey' | 'metaKey'>>;

interface SelectionCheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: (modifiers: ModifierKeys) => void;
}

export function SelectionCheckbox({ label, isChecked, onPress }: SelectionCheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={({ nativeEvent }) => onPress(pickModifierKeys(nativeEvent))}
      style={styles.checkbox}
    >
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        color={isChecked ? 'accent' : 'mutedText'}
      />
    </Touchable>
  );
}

function pickModifierKeys(event: object = {}): ModifierKeys {
  const { shiftKey, ctrlKey, metaKey } = event as ModifierKeys;
  return { shiftKey, ctrlKey, metaKey };
}

function Cell({ column, point }: { column: PointColumn; point: SurveyPoint }): ReactElement {
  const styles = useStyles();
  const content = (column.renderCell ?? column.getValue)(point);
  const textVariant = column.id === 'name' ? 'label' : 'secondary';
  return (
    <View style={getCellStyle(column)}>
      {typeof content === 'object' ? (
        content
      ) : (
        <Text variant={column.isNumeric ? 'numeric' : textVariant} numberOfLines={2} style={styles.cellText}>
          {content}
        </Text>
      )}
    </View>
  );
}

function TwoLineSummary({ point }: { point: SurveyPoint }): ReactElement {
  const { t } = useTranslation('points');
  const styles = useStyles();
  return (
    <Column gap="none" isFlexible style={styles.summary}>
      <Row>
        <Text variant="heading" numberOfLines={1} style={styles.name}>
          {point.name}
        </Text>
        <Text variant="caption" color="mutedText">
          {t(`kinds.${point.kind}`)}
        </Text>
        <PointFixChip point={point} />
      </Row>
      <Text variant="numeric" color="mutedText" style={styles.cellText}>
        {formatPosition(point)}
      </Text>
    </Column>
  );
}

interface PointTableRowProps {
  point: SurveyPoint;
  /** Undefined selects the two-line layout. */
  columns: PointColumn[] | undefined;
  isSelected: boolean;
  onPress: (point: SurveyPoint, modifiers: ModifierKeys) => void;
}

export const PointTableRow = memo(function PointTableRow({
  point,
  columns,
  isSelected,
  onPress,
}: PointTableRowProps): ReactElement {
  const { t } = useTranslation('points');
  const styles = useStyles();
  return (
    <View testID="point-row" style={[styles.row, isSelected && styles.selected]}>
      <SelectionCheckbox
        label={t('table.select', { name: point.name })}
        isChecked={isSelected}
        onPress={({ shiftKey }) => onPress(point, { shiftKey, ctrlKey: true })}
      />
      <Touchable
        onPress={({ nativeEvent }) => onPress(point, pickModifierKeys(nativeEvent))}
        style={styles.cells}
      >
        {columns?.map((column) => <Cell key={column.id} column={column} point={point} />) ?? (
          <TwoLineSummary point={point} />
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.accentSurface },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
  cells: { flex: 1, flexDirection: 'row', userSelect: 'none' },
  cellText: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
  summary: { paddingVertical: spacing.sm, paddingRight: spacing.md },
  name: { flex: 1 },
}));
