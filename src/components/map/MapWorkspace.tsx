import { Fragment, type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePreference } from '@/hooks/usePreference';
import { pointTablePreference } from '@/store/map/mapPreferences';
import { createStylesHook } from '@/theme/usePalette';
import { useModuleEntries } from '../modules/AppModule';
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

const POINT_TABLE_WIDTH = 380;

/** Arranges the regions of the Map tab. The canvas keeps its index in the tree, so a resize never reloads it. */
export function MapWorkspace(): ReactElement {
  const styles = useStyles();
  const layoutSize = useLayoutSize();
  const { section } = useOpenSite();
  const layers = useModuleEntries('mapLayers');
  const { activeTool } = useAvailableTools();
  const [hasPointTable] = usePreference(pointTablePreference);
  const [toolRailHeight, setToolRailHeight] = useState(0);
  const [cardHeights, setCardHeights] = useState<Record<string, number>>({});

  const setCardHeight = useCallback((cardId: string, height: number) => {
    setCardHeights(({ [cardId]: _previous, ...others }) =>
      height > 0 ? { ...others, [cardId]: height } : others,
    );
  }, []);
  const cardHeight = Math.max(0, ...Object.values(cardHeights));
  const bottom = layoutSize === 'phone' ? cardHeight : 0;
  const insets = useMemo(() => ({ bottom, toolRailHeight }), [bottom, toolRailHeight]);
  const layout = useMemo(() => ({ toolRailHeight, setCardHeight }), [toolRailHeight, setCardHeight]);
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
          <View style={styles.map}>
            <MapCanvas insets={insets} />
            {!activeTool && <EmptyMapHint />}
            <ToolRail onHeightChange={setToolRailHeight} />
          </View>
          {layoutSize === 'tablet' && (
            <View style={styles.side}>
              <MapPointTable />
              {cardHeight > 0 && <View style={styles.panelSpace} />}
            </View>
          )}
          {layoutSize === 'desktop' && (
            <View style={styles.side}>{cardHeight === 0 && <SectionOverview />}</View>
          )}
          <LayerRail isCompact={bottom > 0} />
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
  table: { width: POINT_TABLE_WIDTH, borderRightWidth: 1, borderColor: palette.border },
  side: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderColor: palette.border },
  panelSpace: { height: TABLET_PANEL_HEIGHT },
}));
