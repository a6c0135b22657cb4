import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SiteTabName } from '@/hooks/navigation/routeParams';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { translateKey } from '@/i18n/messages';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { useModuleEntries } from '../modules/AppModule';
import { Icon, Row, Text, Touchable } from '../ui';
import { useHasStackedBars } from './useHasStackedBars';

export interface SiteTabBarProps {
  activeTabName: string;
  onSelectTab: (name: SiteTabName) => void;
}

export function SiteTabBar({ activeTabName, onSelectTab }: SiteTabBarProps): ReactElement {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const layoutSize = useLayoutSize();
  const hasOwnRow = useHasStackedBars();
  const tabs = useModuleEntries('siteTabs');
  return (
    <Row role="tablist" gap="none" style={hasOwnRow && styles.ownRow}>
      {tabs.map(({ name, labelKey, icon, badge: Badge }) => {
        const isActive = name === activeTabName;
        const color = isActive ? 'accent' : 'mutedText';
        return (
          <Touchable
            key={name}
            testID={`tab-${name}`}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelectTab(name)}
            style={[styles.tab, hasOwnRow ? styles.flexible : styles[layoutSize], isActive && styles.active]}
          >
            <View>
              <Icon name={icon} color={color} />
              <View style={styles.badge}>{Badge && <Badge />}</View>
            </View>
            <Text
              variant={layoutSize === 'desktop' ? 'label' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              style={styles.label}
            >
              {translateKey(i18n, labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  ownRow: { padding: 2, borderTopWidth: 1, borderColor: palette.border },
  tab: { minHeight: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  flexible: { flex: 1 },
  phone: { width: 56 },
  tablet: { width: 72 },
  desktop: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xl },
  active: { backgroundColor: palette.accentSurface },
  badge: { position: 'absolute', top: -6, right: -12 },
  label: { fontWeight: '700' },
}));
