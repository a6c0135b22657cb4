import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '@/domain/text/dates';
import { compareNames } from '@/domain/text/search';
import type { SiteSummary } from '@/hooks/sites/useSiteSummaries';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column, Icon, Row, Text, Touchable } from '../ui';
import { SiteBadges } from './SiteBadges';
import { OnHoldChip, SiteProgress } from './SiteProgress';

interface SiteColumn {
  key: 'name' | 'zone' | 'progress' | 'onHold' | 'lastActivity';
  flex: number;
  /** The first press puts the site that needs attention on top. Default 1, ascending. */
  initialDirection?: number;
  compare: (left: SiteSummary, right: SiteSummary) => number;
}

const COLUMNS: SiteColumn[] = [
  { key: 'name', flex: 8, compare: (left, right) => compareNames(left.site.name, right.site.name) },
  { key: 'zone', flex: 2.4, compare: (left, right) => left.site.plane_zone - right.site.plane_zone },
  { key: 'progress', flex: 5, compare: (left, right) => (left.percent ?? 101) - (right.percent ?? 101) },
  {
    key: 'onHold',
    flex: 4,
    initialDirection: -1,
    compare: (left, right) => left.onHoldCount - right.onHoldCount,
  },
  {
    key: 'lastActivity',
    flex: 4.5,
    compare: (left, right) => (left.lastActivityAt ?? 0) - (right.lastActivityAt ?? 0),
  },
];

function SiteTableRow({ summary, onPress }: { summary: SiteSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { site, percent, isCurrent, onHoldCount, lastActivityAt } = summary;
  const cells: Record<SiteColumn['key'], ReactNode> = {
    name: (
      <Row>
        <Text variant="heading" style={styles.name}>
          {site.name}
        </Text>
        <SiteBadges siteId={site.id} />
      </Row>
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
      {COLUMNS.map(({ key, flex }) => (
        <View key={key} style={{ flex }}>
          {cells[key]}
        </View>
      ))}
    </Touchable>
  );
}

interface SiteTableProps {
  summaries: readonly SiteSummary[];
  onOpenSite: (siteId: string) => void;
}

export function SiteTable({ summaries, onOpenSite }: SiteTableProps): ReactElement {
  const { t } = useTranslation('sites');
  const styles = useStyles();
  const [sort, setSort] = useState({ column: COLUMNS[0], direction: 1 });
  const sortedSummaries = [...summaries].sort(
    (left, right) => sort.direction * sort.column.compare(left, right),
  );
  return (
    <Column gap="sm">
      <View style={styles.row}>
        {COLUMNS.map((column) => (
          <Touchable
            key={column.key}
            aria-label={t('sortBy', { column: t(`columns.${column.key}`) })}
            onPress={() =>
              setSort({
                column,
                direction: column === sort.column ? -sort.direction : (column.initialDirection ?? 1),
              })
            }
            style={[styles.headerCell, { flex: column.flex }]}
          >
            <Text variant="label" color="mutedText">
              {t(`columns.${column.key}`)}
            </Text>
            {column === sort.column && (
              <Icon name={sort.direction > 0 ? 'arrow-upward' : 'arrow-downward'} size={16} color="accent" />
            )}
          </Touchable>
        ))}
      </View>
      {sortedSummaries.map((summary) => (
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
