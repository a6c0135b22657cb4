import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMeasurePoint } from '@/hooks/measurement/useMeasurePoint';
import { brandColors } from '@/theme/colors';
import { FLOATING_SHADOW, radii } from '@/theme/metrics';
import { MAIN_BUTTON_SIZE } from '../map/mapLayout';
import { Icon, Text, Touchable } from '../ui';

/** Takes the position of the measure button while drawing; amber shows that the point joins the draft. */
export function MeasureVertexButton({ onMeasured }: { onMeasured: (pointId: string) => void }): ReactElement {
  const { t } = useTranslation(['drawing', 'measure']);
  const measurePoint = useMeasurePoint();

  async function measureVertex(): Promise<void> {
    const point = await measurePoint();
    if (point) onMeasured(point.id);
  }

  return (
    <Touchable aria-label={t('measureVertex')} onPress={measureVertex} style={styles.button}>
      <Icon name="adjust" size={30} color={brandColors.navy} />
      <Text variant="caption" maxFontSizeMultiplier={1} style={styles.label}>
        {t('measure:measure')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MAIN_BUTTON_SIZE,
    height: MAIN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.dialog,
    backgroundColor: brandColors.amber,
    boxShadow: FLOATING_SHADOW,
  },
  label: { color: brandColors.navy, fontWeight: '700' },
});
