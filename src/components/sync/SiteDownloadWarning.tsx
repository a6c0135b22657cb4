import { type PropsWithChildren, type ReactElement, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { listSiteScopes } from '@/domain/records/scopes';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Icon, Row, Text } from '../ui';
import { PageNoticeContext } from '../ui/Page';

function WarningBar(): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  return (
    <Row role="status" testID="site-download-warning" justify="center" style={styles.bar}>
      <Icon name="cloud-download" size={18} color="warning" />
      <Text variant="caption" style={styles.text}>
        {t('firstDownload.incompleteSite')}
      </Text>
    </Row>
  );
}

const WARNING_BAR = <WarningBar />;

/** Marks every screen of a site that opened before its first download ended, since it would look empty or complete. */
export function SiteDownloadWarning({ children }: PropsWithChildren): ReactElement {
  const { scopeStatuses } = useMemberSession().replica;
  const scopes = listSiteScopes(useDirectory().roles, useOpenSite().site.id);
  const isDownloaded = useSyncExternalStore(scopeStatuses.subscribe, () =>
    scopeStatuses.areDownloaded(scopes),
  );
  // A section that is added later must not shift the screen for the moment of its download.
  const [wasDownloaded] = useState(isDownloaded);
  return (
    <PageNoticeContext value={wasDownloaded || isDownloaded ? null : WARNING_BAR}>
      {children}
    </PageNoticeContext>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: palette.warningSurface,
  },
  text: { flexShrink: 1 },
}));
