import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasMinimumRole } from '@/domain/records/roles';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { type MessageKey, translateKey } from '@/i18n/messages';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { useModuleEntries } from '../../modules/AppModule';
import { Dialog, Icon, type IconName, Section, Text, Touchable } from '../../ui';
import { useAvailableTools } from '../useAvailableTools';

interface ToolTile {
  id: string;
  icon: IconName;
  labelKey: MessageKey;
  onPress: () => void;
}

function TileGrid({ tiles, onClose }: { tiles: ToolTile[]; onClose: () => void }): ReactElement {
  const { i18n } = useTranslation();
  const styles = useStyles();
  return (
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
      <TileGrid tiles={toolTiles} onClose={onClose} />
      {screenTiles.length > 0 && (
        <Section title={t('toolScreens')}>
          <TileGrid tiles={screenTiles} onClose={onClose} />
        </Section>
      )}
    </Dialog>
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 52,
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
  label: { flex: 1 },
}));
