import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listSurveyPoints } from '@/domain/exchange/importPoints';
import { formatMeters } from '@/domain/text/numbers';
import type { ImportReview } from '@/hooks/exchange/useImportReview';
import { Card, Column, DetailRow, StatusChip, Text } from '../../ui';
import { DrawingPreview } from '../DrawingPreview';
import { EntityCountList } from '../EntityCountList';

export function ImportSummaryCard({
  fileName,
  review: { settings, preview, site },
}: {
  fileName: string;
  review: ImportReview;
}): ReactElement | null {
  const { t } = useTranslation(['cad', 'common']);
  const unnamedPointCount = useMemo(
    () => listSurveyPoints(preview?.drawing.entities ?? []).filter(({ name }) => !name).length,
    [preview],
  );
  if (!settings || !preview) return null;
  const { source, placement, destination } = settings;
  const { drawing, bounds, counts } = preview;
  const zone = placement.sourceZone;
  const siteZoneText = t(zone === source.declaredZone ? 'common:zone' : 'zone.assumed', { zone });
  return (
    <Card
      title={fileName}
      actions={<StatusChip severity="info" icon="description" label={t(`formats.${source.format}`)} />}
    >
      <DrawingPreview
        drawing={drawing}
        bounds={bounds}
        sitePositions={destination === 'coordinateSet' ? undefined : site.positions}
      />
      <EntityCountList counts={counts} />
      {destination === 'section' && unnamedPointCount > 0 && (
        <Text variant="secondary" color="mutedText">
          {t('preview.unnamedPoints', { total: unnamedPointCount })}
        </Text>
      )}
      <Column gap="none" testID="import-bounds">
        {zone !== undefined && (
          <DetailRow
            label={t('export.frame')}
            value={
              zone === site.zone ? siteZoneText : t('zone.converted', { sourceZone: zone, zone: site.zone })
            }
          />
        )}
        {(['x', 'y'] as const).map((axis) => (
          <DetailRow
            key={axis}
            isNumeric
            label={t(`columns.${axis}`)}
            value={t('preview.range', {
              min: formatMeters(bounds[`min_${axis}`]),
              max: formatMeters(bounds[`max_${axis}`]),
            })}
          />
        ))}
      </Column>
    </Card>
  );
}
