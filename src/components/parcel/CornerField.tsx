import { type ReactElement, useMemo, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { filterByText, sortByName } from '@/domain/text/search';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { NamedPosition } from '@/types/primitives';
import { PlanSketch } from '../sketch/PlanSketch';
import { Column, Row, SearchField, Text, Touchable } from '../ui';

const MAX_OFFERED_POINT_COUNT = 30;

interface CornerFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** Of the field that holds the ids of the corners, in order. */
  name: FieldPathByValue<Input, string[]>;
  points: readonly (NamedPosition & { id: string })[];
}

/** Builds a ring by tapping its corners in order, with a sketch of the result. */
export function CornerField<Input extends FieldValues, Output>({
  control,
  name,
  points,
}: CornerFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation('parcel');
  const styles = useStyles();
  const { field } = useController({ control, name });
  const [query, setQuery] = useState('');
  const cornerIds: string[] = field.value;
  const sortedPoints = useMemo(() => sortByName(points), [points]);
  const corners = cornerIds.flatMap((cornerId) => points.find(({ id }) => id === cornerId) ?? []);
  const offeredPoints = [
    ...new Set([
      ...filterByText(sortedPoints, query, (point) => point.name).slice(0, MAX_OFFERED_POINT_COUNT),
      ...corners,
    ]),
  ];

  return (
    <Column gap="sm">
      <Text variant="label">{t('corners.label')}</Text>
      <Text variant="secondary" color="mutedText">
        {t('corners.hint')}
      </Text>
      {points.length > MAX_OFFERED_POINT_COUNT && (
        <SearchField label={t('corners.search')} value={query} onChangeText={setQuery} />
      )}
      <Row canWrap role="group" aria-label={t('corners.label')}>
        {offeredPoints.map((point) => {
          const ordinal = corners.indexOf(point) + 1;
          const toggledCorners =
            ordinal > 0 ? corners.filter((corner) => corner !== point) : [...corners, point];
          return (
            <Touchable
              key={point.id}
              role="checkbox"
              aria-label={point.name}
              aria-checked={ordinal > 0}
              onPress={() => field.onChange(toggledCorners.map(({ id }) => id))}
              style={[styles.chip, ordinal > 0 && styles.selected]}
            >
              <Text variant="label">{point.name}</Text>
              {ordinal > 0 && (
                <Text variant="caption" color="onPrimary" style={styles.ordinal}>
                  {ordinal}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
      {corners.length > 1 && (
        <PlanSketch
          sketch={{
            points: corners,
            outlines: [{ vertices: corners, fill: 'accent' }],
            hasArbitraryAxes: true,
          }}
          label={t('figure')}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    minWidth: 60,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    overflow: 'hidden',
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.accentSurface },
  ordinal: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: spacing.xs,
    backgroundColor: palette.primary,
  },
}));
