import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMapEvent } from '@/hooks/map/useMapEvent';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { usePreference } from '@/hooks/usePreference';
import { pointTablePreference } from '@/store/map/mapPreferences';
import { FLOATING_SHADOW, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column, IconButton } from '../../ui';
import { useMapLayout } from '../mapLayout';
import { ShortcutDialog } from '../panels/ShortcutDialog';
import { FollowButton } from './FollowButton';
import { LayerPanel } from './LayerPanel';

/** The height of the rail up to and including each of its parts. */
const RAIL_HEIGHTS = { layers: 48, follow: 104, fitContent: 160, zoom: 248 };

/** The left rail: what the map shows. It omits the buttons that do not fit above a bottom card. */
export function LayerRail(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { isHandheld, maxRailHeight } = useMapLayout();
  const { channel } = useMapHost();
  const { isBoxSelecting, setBoxSelecting } = useMapSelection();
  const [hasPointTable, setHasPointTable] = usePreference(pointTablePreference);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const hasZoomButtons = maxRailHeight >= RAIL_HEIGHTS.zoom;

  const fitContent = (): void => channel.moveCamera({ type: 'fitContent' });
  const zoomIn = (): void => channel.moveCamera({ type: 'zoomBy', zoomDelta: 1 });
  const zoomOut = (): void => channel.moveCamera({ type: 'zoomBy', zoomDelta: -1 });
  const toggleBoxSelecting = (): void => setBoxSelecting(!isBoxSelecting);
  const openHelp = (): void => setIsHelpOpen(true);
  useMapShortcuts({ F: fitContent, '+': zoomIn, '-': zoomOut, B: toggleBoxSelecting, '?': openHelp });
  useMapEvent('press', () => setIsPanelOpen(false));

  return (
    <>
      <Column gap="sm" style={[styles.rail, maxRailHeight < RAIL_HEIGHTS.layers && styles.hidden]}>
        <IconButton
          isFloating
          icon="layers"
          label={t('layers.title')}
          isActive={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          testID="map-layers"
        />
        <View style={maxRailHeight < RAIL_HEIGHTS.follow && styles.hidden}>
          <FollowButton />
        </View>
        <View style={[styles.group, maxRailHeight < RAIL_HEIGHTS.fitContent && styles.hidden]}>
          <IconButton icon="zoom-out-map" label={t('fitContent')} onPress={fitContent} />
          {hasZoomButtons && <IconButton icon="add" label={t('zoomIn')} onPress={zoomIn} />}
          {hasZoomButtons && <IconButton icon="remove" label={t('zoomOut')} onPress={zoomOut} />}
        </View>
        {!isHandheld && (
          <IconButton
            isFloating
            icon="highlight-alt"
            label={t(isBoxSelecting ? 'stopBoxSelect' : 'boxSelect')}
            isActive={isBoxSelecting}
            onPress={toggleBoxSelecting}
          />
        )}
        {!isHandheld && (
          <IconButton
            isFloating
            icon="list-alt"
            label={t(hasPointTable ? 'hideTable' : 'showTable')}
            onPress={() => setHasPointTable(!hasPointTable)}
          />
        )}
        {!isHandheld && (
          <IconButton isFloating icon="keyboard" label={t('shortcuts.title')} onPress={openHelp} />
        )}
      </Column>
      {isHelpOpen && <ShortcutDialog onClose={() => setIsHelpOpen(false)} />}
      {isPanelOpen && <LayerPanel />}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  rail: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  hidden: { display: 'none' },
  group: {
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
