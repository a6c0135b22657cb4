import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SiteSummary } from '@/domain/progress/progressSummary';
import { formatDateTime } from '@/domain/text/dates';
import { Column, Icon, Row, Text, Touchable, useCardStyles } from '../ui';
import { SiteBadges } from './SiteBadges';
import { AssignmentChip, OnHoldChip, SiteProgress } from './SiteProgress';

export function SiteCard({ summary, onPress }: { summary: SiteSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const styles = useCardStyles();
  const { site, percent, isCurrent, onHoldCount, assignedCount, lastActivityAt } = summary;
  return (
    <Touchable testID="site-item" onPress={onPress} style={styles.card}>
      <Column gap="xs">
        <Row>
          <Text variant="heading" style={{ flex: 1 }}>
            {site.name}
          </Text>
          <SiteBadges siteId={site.id} />
          <Icon name="chevron-right" color="mutedText" />
        </Row>
        <Text variant="secondary" color="mutedText">
          {t('common:zone', { zone: site.plane_zone })}
          {lastActivityAt !== undefined &&
            ` · ${t('lastActivity', { time: formatDateTime(lastActivityAt) })}`}
        </Text>
      </Column>
      <SiteProgress percent={percent} isCurrent={isCurrent} />
      {onHoldCount + assignedCount > 0 && (
        <Row canWrap>
          <OnHoldChip onHoldCount={onHoldCount} />
          <AssignmentChip assignedCount={assignedCount} />
        </Row>
      )}
    </Touchable>
  );
}
