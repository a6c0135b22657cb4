import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMapEvent } from '@/hooks/map/useMapEvent';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePreference } from '@/hooks/usePreference';
import { pointTablePreference } from '@/store/map/mapPreferences';
import { spacing } from '@/theme/metrics';
import { Column, IconButton } from '../../ui';
import { FollowButton } from './FollowButton';
import { LayerPanel } from './LayerPanel';

/** The left rail: what the map shows. `isCompact` omits the buttons that a bottom card would cover. */
export function LayerRail({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation('map');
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
        <IconButton isFloating icon="zoom-out-map" label={t('fitContent')} onPress={fitContent} />
        {(layoutSize !== 'phone' || isBoxSelecting) && (
          <IconButton
            isFloating
            icon="highlight-alt"
            label={t(isBoxSelecting ? 'stopBoxSelect' : 'boxSelect')}
            isActive={isBoxSelecting}
            onPress={toggleBoxSelecting}
          />
        )}
        {layoutSize === 'desktop' && (
          <IconButton
            isFloating
            icon={hasPointTable ? 'menu-open' : 'table-rows'}
            label={t(hasPointTable ? 'hideTable' : 'showTable')}
            onPress={() => setHasPointTable(!hasPointTable)}
          />
        )}
        {!isCompact && <IconButton isFloating icon="add" label={t('zoomIn')} onPress={zoomIn} />}
        {!isCompact && <IconButton isFloating icon="remove" label={t('zoomOut')} onPress={zoomOut} />}
      </Column>
      {isPanelOpen && <LayerPanel />}
    </>
  );
}

const styles = StyleSheet.create({ rail: { position: 'absolute', top: spacing.sm, left: spacing.sm } });
