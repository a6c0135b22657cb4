import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrawingEntity } from '@/domain/cad/drawing';
import type { Vertex } from '@/domain/cad/vertices';
import { getEntityCategory } from '@/domain/exchange/entityCounts';
import { measureEntity } from '@/domain/exchange/entityMeasures';
import { formatLegalArea } from '@/domain/parcel/area';
import { formatMeters } from '@/domain/text/numbers';
import { hasHeights } from '@/domain/tin/surfaceFaces';
import { SurfaceFigures } from '../../tin/TinFigures';
import { Column, DetailRow, Text } from '../../ui';

export function EntityDetails({
  entity,
  vertex,
}: {
  entity: DrawingEntity;
  vertex: Vertex | undefined;
}): ReactElement {
  const { t } = useTranslation('cad');
  const measures = useMemo(
    () => (entity.type === 'polyline' || entity.type === 'arc' ? measureEntity(entity) : undefined),
    [entity],
  );
  const polyline = entity.type === 'polyline' ? entity : undefined;
  return (
    <>
      {entity.type === 'surface' && hasHeights(entity) && <SurfaceFigures surface={entity} />}
      <Column gap="none">
        {measures?.area !== undefined && (
          <DetailRow
            isNumeric
            label={t('entity.area')}
            value={`${formatLegalArea(measures.area)} m²`}
            testID="entity-area"
          />
        )}
        {measures && (
          <DetailRow
            isNumeric
            label={t(measures.area === undefined ? 'entity.length' : 'entity.perimeter')}
            value={`${formatMeters(measures.length)} m`}
          />
        )}
        {entity.type === 'arc' && (
          <DetailRow isNumeric label={t('entity.radius')} value={`${formatMeters(entity.radius)} m`} />
        )}
        {polyline?.pipeDiameterMm !== undefined && (
          <DetailRow
            isNumeric
            label={t('entity.diameter')}
            value={`${Math.round(polyline.pipeDiameterMm)} mm`}
          />
        )}
        {entity.type === 'text' && <DetailRow label={t('entity.types.texts')} value={entity.text} />}
        {vertex &&
          (['x', 'y', 'h'] as const).map((axis) => (
            <DetailRow key={axis} isNumeric label={t(`columns.${axis}`)} value={formatMeters(vertex[axis])} />
          ))}
        {entity.type === 'point' && entity.note ? (
          <DetailRow label={t('columns.note')} value={entity.note} />
        ) : null}
      </Column>
      {getEntityCategory(entity) === 'parcels' && (
        <Text variant="caption" color="mutedText">
          {t(polyline?.holes?.length ? 'entity.holesHint' : 'entity.areaHint')}
        </Text>
      )}
    </>
  );
}
