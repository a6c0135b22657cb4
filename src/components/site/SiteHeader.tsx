import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/metrics';
import { createStylesHook, ToneContext } from '@/theme/usePalette';
import { ReceiverButton } from '../receiver/ReceiverButton';
import { SyncIndicator } from '../sync/SyncIndicator';
import { IconButton, Row, Text } from '../ui';
import { SectionDialog, SectionSelector } from './SectionSelector';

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

/** The title strip and the toolbar, which share one row from tablet width. */
export function SiteHeader(): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { site } = useOpenSite();
  const isPhone = useLayoutSize() === 'phone';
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
          {!isPhone && backButton}
          <Row isFlexible gap="md" style={styles.title}>
            <Text
              role="heading"
              aria-level={1}
              variant={isPhone ? 'label' : 'heading'}
              numberOfLines={1}
              style={styles.siteName}
            >
              {site.name}
            </Text>
            <Text variant="caption" color="mutedText" style={styles.zone}>
              {t('common:zone', { zone: site.plane_zone })}
            </Text>
            {!isPhone && sectionSelector}
          </Row>
          <SyncIndicator />
          {!isPhone && <ReceiverButton />}
          {!isPhone && menuButton}
        </HeaderBar>
      </ToneContext>
      {isPhone && (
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
