import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMapEvent } from '@/hooks/map/useMapEvent';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePreference } from '@/hooks/usePreference';
import { pointTablePreference } from '@/store/map/mapPreferences';
import { FLOATING_SHADOW, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column, IconButton } from '../../ui';
import { FollowButton } from './FollowButton';
import { LayerPanel } from './LayerPanel';

/** The left rail: what the map shows. `isCompact` omits the buttons that a bottom card would cover. */
export function LayerRail({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const layoutSize = useLayoutSize();
  const { channel } = useMapHost();
  const { isBoxSelecting, setBoxSelecting } = useMapSelection();
  const [hasPointTable, setHasPointTable] = usePreference(pointTablePreference);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  const fitContent = (): void => channel.moveCamera({ type: 'fitContent' });
  const zoomIn = (): void => channel.moveCamera({ type: 'zoomBy', zoomDelta: 1 });
  const zoomOut = (): void => channel.moveCamera({ type: 'zoomBy', zoomDelta: -1 });
  const toggleBoxSelecting = (): void => setBoxSelecting(!isBoxSelecting);
  useMapShortcuts({ F: fitContent, '+': zoomIn, '-': zoomOut, B: toggleBoxSelecting });
  useMapEvent('press', () => setIsPanelOpen(false));

  return (
    <>
      <Column gap="sm" style={styles.rail}>
        <IconButton
          isFloating
          icon="layers"
          label={t('layers.title')}
          isActive={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          testID="map-layers"
        />
        <FollowButton />
        <View style={styles.group}>
          <IconButton icon="zoom-out-map" label={t('fitContent')} onPress={fitContent} />
          {!isCompact && <IconButton icon="add" label={t('zoomIn')} onPress={zoomIn} />}
          {!isCompact && <IconButton icon="remove" label={t('zoomOut')} onPress={zoomOut} />}
        </View>
        {layoutSize !== 'phone' && (
          <IconButton
            isFloating
            icon="highlight-alt"
            label={t(isBoxSelecting ? 'stopBoxSelect' : 'boxSelect')}
            isActive={isBoxSelecting}
            onPress={toggleBoxSelecting}
          />
        )}
        {layoutSize !== 'phone' && (
          <IconButton
            isFloating
            icon="list-alt"
            label={t(hasPointTable ? 'hideTable' : 'showTable')}
            onPress={() => setHasPointTable(!hasPointTable)}
          />
        )}
      </Column>
      {isPanelOpen && <LayerPanel />}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  rail: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  group: {
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
