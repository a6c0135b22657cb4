import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { useMapTool } from '@/hooks/map/useMapTool';
import { spacing } from '@/theme/metrics';
import { useModuleEntries } from '../../modules/AppModule';
import { Column, IconButton } from '../../ui';
import { useAvailableTools } from '../useAvailableTools';
import { ToolMenu } from './ToolMenu';

/** The permanent buttons of the right rail. */
export function ToolRail({ onHeightChange }: { onHeightChange: (height: number) => void }): ReactElement {
  const { t } = useTranslation('map');
  const buttons = useModuleEntries('mapRailButtons');
  const { tools, activeTool } = useAvailableTools();
  const { startTool } = useMapTool();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // A stray key must not replace a tool that holds input.
  const shortcuts = (activeTool ? [] : tools).flatMap(({ id, shortcutKey }) =>
    shortcutKey ? [[shortcutKey.toUpperCase(), () => startTool(id)] as const] : [],
  );
  useMapShortcuts(Object.fromEntries(shortcuts));

  return (
    <>
      <Column
        gap="sm"
        align="flex-end"
        style={styles.rail}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        {buttons.map((RailButton, index) => (
          <RailButton key={index} />
        ))}
        <IconButton
          isFloating
          icon="design-services"
          label={t('tools')}
          onPress={() => setIsMenuOpen(true)}
          testID="map-tools"
        />
      </Column>
      {isMenuOpen && <ToolMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
});
