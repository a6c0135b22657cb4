import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { spacing } from '@/theme/metrics';
import { createStylesHook, ToneContext } from '@/theme/usePalette';
import { ReceiverButton } from '../receiver/ReceiverButton';
import { SyncIndicator } from '../sync/SyncIndicator';
import { IconButton, Row, Text } from '../ui';
import { SectionDialog, SectionSelector } from './SectionSelector';
import { useHasStackedBars } from './useHasStackedBars';

function HeaderBar({ edges, children }: PropsWithChildren<{ edges: Edge[] }>): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.bar}>
      <Row gap="xs" style={styles.row}>
        {children}
      </Row>
    </SafeAreaView>
  );
}

/** The title strip and the toolbar, which share one row except on an upright phone. */
export function SiteHeader(): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { site } = useOpenSite();
  const hasStackedBars = useHasStackedBars();
  const [isChoosingSection, setIsChoosingSection] = useState(false);

  const sectionSelector = <SectionSelector onPress={() => setIsChoosingSection(true)} />;
  const backButton = (
    <IconButton
      testID="leave-site"
      icon="arrow-back"
      label={t('leaveSite')}
      onPress={() => navigation.popTo('SiteList')}
    />
  );
  const menuButton = (
    <IconButton
      testID="site-menu"
      icon="menu"
      label={t('menu.title')}
      onPress={() => navigation.navigate('SiteMenu')}
    />
  );
  return (
    <>
      <ToneContext value="navy">
        <HeaderBar edges={['top', 'left', 'right']}>
          {!hasStackedBars && backButton}
          <Row isFlexible gap="md" style={styles.title}>
            <Text
              role="heading"
              aria-level={1}
              variant={hasStackedBars ? 'label' : 'heading'}
              numberOfLines={1}
              style={styles.siteName}
            >
              {site.name}
            </Text>
            <Text variant="caption" color="mutedText" style={styles.zone}>
              {t('common:zone', { zone: site.plane_zone })}
            </Text>
            {!hasStackedBars && sectionSelector}
          </Row>
          <SyncIndicator />
          {!hasStackedBars && <ReceiverButton />}
          {!hasStackedBars && menuButton}
        </HeaderBar>
      </ToneContext>
      {hasStackedBars && (
        <HeaderBar edges={['left', 'right']}>
          {backButton}
          <Row isFlexible>{sectionSelector}</Row>
          <ReceiverButton />
          {menuButton}
        </HeaderBar>
      )}
      {isChoosingSection && <SectionDialog onClose={() => setIsChoosingSection(false)} />}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { backgroundColor: palette.background, borderBottomWidth: 1, borderColor: palette.border },
  row: { paddingHorizontal: spacing.xs, paddingVertical: 2 },
  title: { paddingLeft: spacing.sm },
  siteName: { flexShrink: 1 },
  zone: { flexShrink: 0 },
}));
