import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SiteSummary } from '@/domain/progress/progressSummary';
import {
  getInitialSiteSort,
  SITE_SORT_KEYS,
  type SiteSort,
  type SiteSortKey,
} from '@/domain/progress/siteSort';
import { formatDateTime } from '@/domain/text/dates';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column, Icon, Row, Text, Touchable } from '../ui';
import { SiteBadges } from './SiteBadges';
import { AssignmentChip, OnHoldChip, SiteProgress } from './SiteProgress';

const COLUMN_FLEX: Record<SiteSortKey, number> = {
  name: 8,
  zone: 2.4,
  progress: 5,
  onHold: 4,
  lastActivity: 4.5,
};

function SiteTableRow({ summary, onPress }: { summary: SiteSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { site, percent, isCurrent, onHoldCount, assignedCount, lastActivityAt } = summary;
  const cells: Record<SiteSortKey, ReactNode> = {
    name: (
      <Column gap="xs">
        <Row>
          <Text variant="heading" style={styles.name}>
            {site.name}
          </Text>
          <SiteBadges siteId={site.id} />
        </Row>
        <AssignmentChip assignedCount={assignedCount} />
      </Column>
    ),
    zone: <Text variant="secondary">{t('zone', { zone: site.plane_zone })}</Text>,
    progress: <SiteProgress percent={percent} isCurrent={isCurrent} />,
    onHold: <OnHoldChip onHoldCount={onHoldCount} />,
    lastActivity: (
      <Text variant="secondary">{lastActivityAt === undefined ? '—' : formatDateTime(lastActivityAt)}</Text>
    ),
  };
  return (
    <Touchable testID="site-item" onPress={onPress} style={[styles.row, styles.siteRow]}>
      {SITE_SORT_KEYS.map((key) => (
        <View key={key} style={{ flex: COLUMN_FLEX[key] }}>
          {cells[key]}
        </View>
      ))}
    </Touchable>
  );
}

interface SiteTableProps {
  /** In the order of `sort`. */
  summaries: readonly SiteSummary[];
  sort: SiteSort;
  onSort: (sort: SiteSort) => void;
  onOpenSite: (siteId: string) => void;
}

export function SiteTable({ summaries, sort, onSort, onOpenSite }: SiteTableProps): ReactElement {
  const { t } = useTranslation('sites');
  const styles = useStyles();
  return (
    <Column gap="sm">
      <View style={styles.row}>
        {SITE_SORT_KEYS.map((key) => (
          <Touchable
            key={key}
            aria-label={t('sortBy', { column: t(`columns.${key}`) })}
            onPress={() =>
              onSort(key === sort.key ? { key, isDescending: !sort.isDescending } : getInitialSiteSort(key))
            }
            style={[styles.headerCell, { flex: COLUMN_FLEX[key] }]}
          >
            <Text variant="label" color="mutedText">
              {t(`columns.${key}`)}
            </Text>
            {key === sort.key && (
              <Icon name={sort.isDescending ? 'arrow-downward' : 'arrow-upward'} size={16} color="accent" />
            )}
          </Touchable>
        ))}
      </View>
      {summaries.map((summary) => (
        <SiteTableRow key={summary.site.id} summary={summary} onPress={() => onOpenSite(summary.site.id)} />
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg },
  siteRow: { paddingVertical: spacing.lg, borderRadius: radii.control, backgroundColor: palette.surface },
  headerCell: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
