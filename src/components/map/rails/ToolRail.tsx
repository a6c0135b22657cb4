import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { useMapTool } from '@/hooks/map/useMapTool';
import { FLOATING_SHADOW, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { useModuleEntries } from '../../modules/AppModule';
import { Icon, Text, Touchable } from '../../ui';
import { MAIN_BUTTON_SIZE } from '../mapLayout';
import { useAvailableTools } from '../useAvailableTools';
import { ToolMenu } from './ToolMenu';
import { ToolRailFrame } from './ToolRailFrame';

const MENU_BUTTON_HEIGHT = 52;
/** In a lower strip of map, the buttons would stand side by side and hide what the card is about. */
const MIN_RAIL_HEIGHT = MAIN_BUTTON_SIZE + spacing.sm + MENU_BUTTON_HEIGHT;

/** The permanent buttons of the right rail. */
export function ToolRail({ onHeightChange }: { onHeightChange: (height: number) => void }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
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
      <ToolRailFrame minHeight={MIN_RAIL_HEIGHT} onHeightChange={onHeightChange}>
        {buttons.map((RailButton, index) => (
          <RailButton key={index} />
        ))}
        <Touchable onPress={() => setIsMenuOpen(true)} testID="map-tools" style={styles.button}>
          <Icon name="design-services" />
          <Text variant="caption" maxFontSizeMultiplier={1} style={styles.label}>
            {t('tools')}
          </Text>
        </Touchable>
      </ToolRailFrame>
      {isMenuOpen && <ToolMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: MAIN_BUTTON_SIZE,
    height: MENU_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.dialog,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
  },
  label: { fontWeight: '700' },
}));
