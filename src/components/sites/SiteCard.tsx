import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/domain/text/dates';
import type { SiteSummary } from '@/hooks/sites/useSiteSummaries';
import { Column, Icon, Row, Text, Touchable, useCardStyles } from '../ui';
import { SiteBadges } from './SiteBadges';
import { OnHoldChip, SiteProgress } from './SiteProgress';

export function SiteCard({ summary, onPress }: { summary: SiteSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const styles = useCardStyles();
  const { site, percent, isCurrent, onHoldCount, lastActivityAt } = summary;
  return (
    <Touchable testID="site-item" onPress={onPress} style={styles.card}>
      <Row>
        <Column isFlexible gap="xs">
          <Text variant="heading">{site.name}</Text>
          <Text variant="secondary" color="mutedText">
            {t('common:zone', { zone: site.plane_zone })}
            {lastActivityAt !== undefined &&
              ` · ${t('lastActivity', { time: formatDateTime(lastActivityAt) })}`}
          </Text>
        </Column>
        <SiteBadges siteId={site.id} />
        <Icon name="chevron-right" color="mutedText" />
      </Row>
      <Row gap="md">
        <Column isFlexible>
          <SiteProgress percent={percent} isCurrent={isCurrent} />
        </Column>
        <OnHoldChip onHoldCount={onHoldCount} />
      </Row>
    </Touchable>
  );
}
