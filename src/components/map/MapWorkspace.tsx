import { Fragment, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';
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
  const layoutSize = useLayoutSize();
  const { section } = useOpenSite();
  const layers = useModuleEntries('mapLayers');
  const { activeTool } = useAvailableTools();
  const [hasPointTable] = usePreference(pointTablePreference);
  const { layout, insets, hasCard, hasOwnRail, setMapHeight, setToolRailHeight } = useMapMeasurements();
  const layerElements = useMemo(() => layers.map((Layer, index) => <Layer key={index} />), [layers]);

  return (
    <MapLayoutContext value={layout}>
      <View style={styles.row}>
        {layoutSize === 'desktop' && hasPointTable && (
          <View style={styles.table}>
            <MapPointTable />
          </View>
        )}
        <View style={styles.row}>
          <View style={styles.map} onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}>
            <MapCanvas insets={insets} />
            {!activeTool && (layoutSize === 'phone' || !hasPointTable) && <EmptyMapHint />}
            <View style={styles.notices}>
              <DraftReminders />
              <SurfaceReadouts />
            </View>
            {!hasOwnRail && <ToolRail onHeightChange={setToolRailHeight} />}
          </View>
          {layoutSize === 'tablet' && (hasPointTable || hasCard) && (
            <View style={styles.side}>
              <MapPointTable />
              {hasCard && <View style={styles.panelSpace} />}
            </View>
          )}
          {layoutSize === 'desktop' && <View style={styles.side}>{!hasCard && <SectionOverview />}</View>}
          <LayerRail isCompact={insets.bottom > 0} />
          <Fragment key={section.id}>
            {layerElements}
            {activeTool ? <activeTool.component key={activeTool.id} /> : <SelectionPanel />}
            <PressHandler isToolActive={activeTool !== undefined} />
          </Fragment>
        </View>
      </View>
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
  table: { width: '27%', minWidth: 320, borderRightWidth: 1, borderColor: palette.border },
  side: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderColor: palette.border },
  panelSpace: { height: TABLET_PANEL_HEIGHT },
}));
