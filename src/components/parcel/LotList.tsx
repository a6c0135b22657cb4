import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLegalArea } from '@/domain/parcel/area';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { SectionLot } from '@/hooks/parcel/useLots';
import { Icon, ListRow, PagedRows, StatusChip } from '../ui';
import { ToleranceChip } from './ToleranceCard';

export function LotStatus({ survey, pieces, isOutdated }: SectionLot): ReactElement {
  const { t } = useTranslation('parcel');
  if (!survey) return <StatusChip severity="danger" label={t('invalid')} />;
  if (isOutdated) return <StatusChip severity="danger" icon="history" label={t('outdated.status')} />;
  if (pieces.length > 0) return <StatusChip severity="neutral" icon="content-cut" label={t('subdivided')} />;
  const checks = [survey.areaCheck, ...survey.sides.map(({ check }) => check)].flatMap(
    (check) => check ?? [],
  );
  if (checks.length === 0) return <Icon name="chevron-right" color="mutedText" />;
  return <ToleranceChip isWithinTolerance={checks.every((check) => check.isWithinTolerance)} />;
}

export function LotList({ lots }: { lots: SectionLot[] }): ReactElement {
  const navigation = useAppNavigation();
  function renderLot(sectionLot: SectionLot): ReactElement {
    const { id, lot } = sectionLot.feature;
    const areaText = sectionLot.survey && `${formatLegalArea(sectionLot.survey.area, lot.land_category)} m²`;
    return (
      <ListRow
        key={id}
        title={lot.lot_number}
        description={[lot.land_category, areaText].filter(Boolean).join(' · ')}
        indicator={<LotStatus {...sectionLot} />}
        onPress={() => navigation.push('Lot', { lotId: id })}
      />
    );
  }
  return <PagedRows items={lots} renderRow={renderLot} />;
}
