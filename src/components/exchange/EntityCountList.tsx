import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTITY_CATEGORIES, type EntityCategory, type EntityCounts } from '@/domain/exchange/entityCounts';
import { type IconName, Row, StatusChip } from '../ui';

const CATEGORY_ICONS: Record<EntityCategory, IconName> = {
  points: 'scatter-plot',
  lines: 'timeline',
  parcels: 'crop-square',
  arcs: 'data-usage',
  texts: 'text-fields',
  surfaces: 'change-history',
};

export function EntityCountList({ counts }: { counts: EntityCounts }): ReactElement {
  const { t } = useTranslation('cad');
  return (
    <Row canWrap testID="entity-counts">
      {ENTITY_CATEGORIES.filter((category) => counts[category] > 0).map((category) => (
        <StatusChip
          key={category}
          severity="info"
          icon={CATEGORY_ICONS[category]}
          label={t(`counts.${category}`, { count: counts[category] })}
        />
      ))}
    </Row>
  );
}
