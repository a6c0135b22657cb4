import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateKey } from '@/i18n/messages';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column, Dialog, Row, Text } from '../../ui';
import { useAvailableTools } from '../useAvailableTools';

export function ShortcutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t, i18n } = useTranslation('map');
  const styles = useStyles();
  const toolShortcuts = useAvailableTools().tools.flatMap(({ shortcutKey, labelKey }) =>
    shortcutKey ? [[shortcutKey.toUpperCase(), translateKey(i18n, labelKey)]] : [],
  );
  const shortcuts = [
    ['F', t('fitContent')],
    ['+ / −', `${t('zoomIn')} / ${t('zoomOut')}`],
    [t('shortcuts.shiftClick'), t('shortcuts.togglePoint')],
    [`B / ${t('shortcuts.shiftDrag')}`, t('boxSelect')],
    ['Ctrl + A', t('shortcuts.selectAll')],
    ...toolShortcuts,
    ['Enter', t('shortcuts.finish')],
    ['Ctrl + Z', t('shortcuts.undo')],
    ['Delete', t('shortcuts.remove')],
    ['Esc', t('shortcuts.close')],
  ];
  return (
    <Dialog title={t('shortcuts.title')} onClose={onClose}>
      {shortcuts.map(([keys, action]) => (
        <Row key={keys}>
          <Column isFlexible>
            <Text>{action}</Text>
          </Column>
          <Text variant="label" style={styles.keys}>
            {keys}
          </Text>
        </Row>
      ))}
    </Dialog>
  );
}

const useStyles = createStylesHook((palette) => ({
  keys: {
    minWidth: 28,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    textAlign: 'center',
  },
}));
