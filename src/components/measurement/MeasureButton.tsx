import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasurePoint } from '@/hooks/measurement/useMeasurePoint';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { FLOATING_SHADOW, radii } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { MAIN_BUTTON_SIZE } from '../map/mapLayout';
import { Icon, Text, Touchable } from '../ui';

/** The map's main action, large enough for a gloved thumb. */
export function MeasureButton(): ReactElement {
  const { t } = useTranslation('measure');
  const styles = useStyles();
  const { canEditSection } = useOpenSite();
  const measurePoint = useMeasurePoint();
  return (
    <Touchable
      testID="measure-point"
      aria-label={t('measurePoint')}
      disabled={!canEditSection}
      onPress={() => measurePoint()}
      style={styles.button}
    >
      <Icon name="add-location-alt" size={30} color="onPrimary" />
      <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1} style={styles.label}>
        {t('measure')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: MAIN_BUTTON_SIZE,
    height: MAIN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.dialog,
    backgroundColor: palette.primary,
    boxShadow: FLOATING_SHADOW,
  },
  label: { fontWeight: '700' },
}));
