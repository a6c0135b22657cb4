import { Fragment, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { usePreference } from '@/hooks/usePreference';
import { pointTablePreference } from '@/store/map/mapPreferences';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { DraftReminders } from '../drawing/DraftReminders';
import { useModuleEntries } from '../modules/AppModule';
import { SurfaceReadouts } from '../tin/SurfaceReadouts';
import { EmptyMapHint } from './canvas/EmptyMapHint';
import { MapCanvas } from './canvas/MapCanvas';
import { PressHandler } from './canvas/PressHandler';
import { MapLayoutContext, SIDE_PANEL_WIDTH, TABLET_PANEL_HEIGHT } from './mapLayout';
import { MapPointTable } from './panels/MapPointTable';
import { SectionOverview } from './panels/SectionOverview';
import { SelectionPanel } from './panels/SelectionPanel';
import { LayerRail } from './rails/LayerRail';
import { ToolRail } from './rails/ToolRail';
import { useAvailableTools } from './useAvailableTools';
import { useMapMeasurements } from './useMapMeasurements';

/** Arranges the regions of the Map tab. The canvas keeps its index in the tree, so a resize never reloads it. */
export function MapWorkspace(): ReactElement {
  const styles = useStyles();
  const { section } = useOpenSite();
  const layers = useModuleEntries('mapLayers');
  const { activeTool } = useAvailableTools();
  const [hasPointTable] = usePreference(pointTablePreference);
  const { layout, insets, hasCard, hasOwnRail, handleMapLayout, setToolRailHeight } = useMapMeasurements();
  const { arrangement, isHandheld } = layout;
  const layerElements = useMemo(() => layers.map((Layer, index) => <Layer key={index} />), [layers]);

  return (
    <MapLayoutContext value={layout}>
      <SafeAreaView edges={['left', 'right']} style={styles.row}>
        {arrangement === 'desktop' && hasPointTable && (
          <View style={styles.table}>
            <MapPointTable />
          </View>
        )}
        <View style={styles.row}>
          <View style={styles.map} onLayout={handleMapLayout}>
            <MapCanvas insets={insets} />
            <View style={[styles.notices, isHandheld && styles.handheldNotices]}>
              {!activeTool && (isHandheld || !hasPointTable) && <EmptyMapHint />}
              <DraftReminders />
              <SurfaceReadouts />
            </View>
            {!hasOwnRail && <ToolRail onHeightChange={setToolRailHeight} />}
          </View>
          {arrangement === 'tablet' && (hasPointTable || hasCard) && (
            <View style={styles.side}>
              <MapPointTable />
              {hasCard && <View style={styles.panelSpace} />}
            </View>
          )}
          {arrangement === 'desktop' && <View style={styles.side}>{!hasCard && <SectionOverview />}</View>}
          {arrangement === 'landscape' && hasCard && <View style={styles.side} />}
          <LayerRail />
          <Fragment key={section.id}>
            {layerElements}
            {activeTool ? <activeTool.component key={activeTool.id} /> : <SelectionPanel />}
            <PressHandler isToolActive={activeTool !== undefined} />
          </Fragment>
        </View>
      </SafeAreaView>
    </MapLayoutContext>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: palette.background,
  },
  map: { flex: 1, minWidth: 0 },
  notices: {
    position: 'absolute',
    top: spacing.sm,
    left: 64,
    right: 84,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  handheldNotices: { right: 64 },
  table: { width: '27%', minWidth: 320, borderRightWidth: 1, borderColor: palette.border },
  side: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderColor: palette.border },
  panelSpace: { height: TABLET_PANEL_HEIGHT },
}));
