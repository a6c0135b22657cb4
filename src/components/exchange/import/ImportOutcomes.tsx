import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PointOutcome } from '@/domain/exchange/importPoints';
import { abbreviateList } from '@/domain/text/abbreviation';
import { useMemberName } from '@/hooks/directory/useDirectory';
import type { CompletedImport } from '@/hooks/exchange/useConfirmImport';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { Card, Column, ListRow, Text } from '../../ui';

const POINT_ACTIONS = ['added', 'renamed', 'replaced', 'skipped', 'protected', 'repeated'] as const;
const MAX_LISTED_NAME_COUNT = 30;

/** How the file was read, and what became of its points and other entities. */
export function ImportOutcomes({
  completed: { settings, result },
}: {
  completed: CompletedImport;
}): ReactElement {
  const { t } = useTranslation('cad');
  const zone = useOpenSite().site.plane_zone;
  const getMemberName = useMemberName();
  const { unit, isAxisSwapped, sourceZone = zone } = settings.placement;

  function describePoint(outcome: PointOutcome): string {
    if (outcome.action === 'protected')
      return `${outcome.name} (${getMemberName(outcome.existing.owner_id)})`;
    return outcome.action === 'renamed' ? `${outcome.point.name} → ${outcome.name}` : outcome.name;
  }

  const pointRows = POINT_ACTIONS.map((action) => {
    const outcomes = result.outcomes.filter((outcome) => outcome.action === action);
    const description = abbreviateList(outcomes, MAX_LISTED_NAME_COUNT, { formatItem: describePoint });
    return {
      title: t(`report.points.${action}`),
      description: action === 'added' ? undefined : description,
      total: outcomes.length,
    };
  });
  const rows = [
    ...pointRows,
    { title: t('report.features'), description: undefined, total: result.featureCount },
    { title: t('report.skippedFeatures'), description: undefined, total: result.skippedFeatureCount },
    { title: t('report.drawing'), description: t('report.drawingHint'), total: result.drawingEntityCount },
  ];
  const conversions = [
    !settings.source.isUnitDeclared && t(`unit.${unit}`),
    isAxisSwapped && t('placement.swappedAxes'),
    sourceZone !== zone && t('zone.converted', { sourceZone, zone }),
  ];

  return (
    <Card title={t('report.details')} testID="import-outcomes">
      <Column gap="none">
        <ListRow
          title={t('export.format')}
          description={conversions.filter(Boolean).join(' · ')}
          indicator={<Text>{t(`formats.${settings.source.format}`)}</Text>}
        />
        {rows
          .filter(({ total }) => total > 0)
          .map(({ title, description, total }) => (
            <ListRow
              key={title}
              title={title}
              description={description}
              indicator={<Text variant="numeric">{t('total', { total })}</Text>}
            />
          ))}
      </Column>
    </Card>
  );
}
