import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ListedLayersContext } from '@/hooks/map/useMapHost';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { FLOATING_SHADOW, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column, Text } from '../../ui';

/** Says what to do first, while the section has nothing to show. */
export function EmptyMapHint(): ReactElement | null {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { canEditSection } = useOpenSite();
  const layerCount = useContext(ListedLayersContext).length;
  const pointCount = useSectionRecords('points').length;
  if (layerCount > 0 || pointCount > 0) return null;
  return (
    <Column gap="xs" style={styles.hint}>
      <Text variant="label">{t('empty.title')}</Text>
      <Text variant="secondary" color="mutedText">
        {t(canEditSection ? 'empty.editorMessage' : 'empty.viewerMessage')}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  hint: {
    maxWidth: '100%',
    width: 320,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
