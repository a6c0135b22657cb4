import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { computeVectorLength } from '@/domain/geometry/vector';
import { formatShift } from '@/domain/measurement/pointText';
import { computeRotationDegrees, computeScalePpm } from '@/domain/restoration/helmert';
import { computeCentroidShift } from '@/domain/restoration/solution';
import { formatDms } from '@/domain/text/angles';
import { formatMeters, formatSigned } from '@/domain/text/numbers';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import {
  FIT_METHODS,
  type FitMethod,
  type FitSummary,
  type RestorationSolution,
} from '@/types/records/restorationJob';
import { Icon, Row, Section, Text, Touchable } from '../ui';
import { FitStatusChip } from './FitStatusChip';

function MethodSummary({
  method,
  fit,
  isSelected,
  isSelectable,
}: {
  method: FitMethod;
  fit: FitSummary;
  isSelected: boolean;
  isSelectable: boolean;
}): ReactElement {
  const { t } = useTranslation('restoration');
  const styles = useStyles();
  const rows = [
    [t('fit.rotation'), formatDms(computeRotationDegrees(fit.params))],
    [t('fit.scale'), `${formatSigned(computeScalePpm(fit.params), 0)} ppm`],
    [t('fit.rms'), `${fit.rms_mm.toFixed(1)} mm`],
    [t('fit.maxResidual'), `${fit.max_residual_mm.toFixed(1)} mm`],
  ];
  return (
    <>
      <Row gap="xs">
        {isSelectable && (
          <Icon
            name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
            size={20}
            color={isSelected ? 'accent' : 'mutedText'}
          />
        )}
        {!isSelectable && isSelected && <Icon name="check" size={20} color="accent" />}
        <Text variant="label" color={isSelected ? 'accent' : 'text'} style={styles.title}>
          {t(`methods.${method}`)}
        </Text>
      </Row>
      {rows.map(([label, value]) => (
        <Row key={label} gap="none" justify="space-between" canWrap>
          <Text variant="caption" color="mutedText">
            {label}
          </Text>
          <Text variant="numeric" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
      <FitStatusChip status={fit.validation_status} />
    </>
  );
}

interface MethodComparisonProps {
  solution: RestorationSolution;
  /** Absent for a saved job. */
  onSelect?: (method: FitMethod) => void;
}

/** Both fits side by side. They share the shift, since each maps one centroid onto the other. */
export function MethodComparison({ solution, onSelect }: MethodComparisonProps): ReactElement {
  const { t } = useTranslation('restoration');
  const styles = useStyles();
  const shift = computeCentroidShift(solution);
  return (
    <Section title={t('fit.method')}>
      <Row align="stretch" role={onSelect ? 'radiogroup' : 'group'} aria-label={t('fit.method')}>
        {FIT_METHODS.map((method) => {
          const isSelected = method === solution.method;
          const props = {
            testID: `method-${method}`,
            style: [styles.card, isSelected && styles.selected],
            children: (
              <MethodSummary
                method={method}
                fit={solution.fits[method]}
                isSelected={isSelected}
                isSelectable={onSelect !== undefined}
              />
            ),
          };
          if (!onSelect) return <View key={method} {...props} />;
          return (
            <Touchable
              key={method}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(method)}
              {...props}
            />
          );
        })}
      </Row>
      <Text testID="fit-shift" variant="secondary" color="mutedText">
        {t('fit.shift')} {formatMeters(computeVectorLength(shift))} m (
        {formatShift({ dx: shift.x, dy: shift.y })})
      </Text>
    </Section>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent },
  title: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
}));
