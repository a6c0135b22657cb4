import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasMinimumRole } from '@/domain/records/roles';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { type MessageKey, translateKey } from '@/i18n/messages';
import { CONTROL_HEIGHT, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { FEATURE_TYPES } from '@/types/records/feature';
import { useModuleEntries } from '../../modules/AppModule';
import { Column, Dialog, Icon, type IconName, Text, Touchable } from '../../ui';
import { useAvailableTools } from '../useAvailableTools';

interface ToolTile {
  id: string;
  icon: IconName;
  labelKey: MessageKey;
  onPress: () => void;
}

function isDrawingTool({ id }: ToolTile): boolean {
  return FEATURE_TYPES.some((type) => type === id);
}

interface TileGroupProps {
  title: string;
  tiles: ToolTile[];
  onClose: () => void;
}

function TileGroup({ title, tiles, onClose }: TileGroupProps): ReactElement | null {
  const { i18n } = useTranslation();
  const styles = useStyles();
  if (tiles.length === 0) return null;
  return (
    <Column gap="xs">
      <Text role="heading" aria-level={3} variant="label" color="mutedText">
        {title}
      </Text>
      <View style={styles.grid}>
        {tiles.map(({ id, icon, labelKey, onPress }) => (
          <View key={id} style={styles.cell}>
            <Touchable
              testID={`map-tool-${id}`}
              style={styles.tile}
              onPress={() => {
                onClose();
                onPress();
              }}
            >
              <Icon name={icon} color="accent" />
              <Text variant="secondary" style={styles.label}>
                {translateKey(i18n, labelKey)}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Column>
  );
}

/** The modes of the map, then the screens that work on its content. */
export function ToolMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { sectionRole } = useOpenSite();
  const { startTool } = useMapTool();
  const { setBoxSelecting } = useMapSelection();
  const toolTiles = useAvailableTools()
    .tools.filter(({ isHidden }) => !isHidden)
    .map((tool): ToolTile => ({ ...tool, onPress: () => startTool(tool.id) }))
    .concat({
      id: 'boxSelect',
      icon: 'highlight-alt',
      labelKey: 'map:boxSelect',
      onPress: () => setBoxSelecting(true),
    });
  const screenTiles = useModuleEntries('siteMenuEntries')
    .filter(({ isMapTool, minimumRole = 'viewer' }) => isMapTool && hasMinimumRole(sectionRole, minimumRole))
    .map((entry) => ({
      ...entry,
      id: entry.screen,
      onPress: () => navigation.navigate(entry.screen as never),
    }));
  return (
    <Dialog title={t('tools')} onClose={onClose} testID="map-tool-menu">
      <TileGroup title={t('toolGroups.drawing')} tiles={toolTiles.filter(isDrawingTool)} onClose={onClose} />
      <TileGroup
        title={t('toolGroups.points')}
        tiles={toolTiles.filter((tile) => !isDrawingTool(tile))}
        onClose={onClose}
      />
      <TileGroup title={t('toolGroups.screens')} tiles={screenTiles} onClose={onClose} />
    </Dialog>
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  label: { flex: 1, lineHeight: 18 },
}));
