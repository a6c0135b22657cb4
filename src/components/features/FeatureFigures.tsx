import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeEnclosedArea,
  computeLength,
  computeSlopeLength,
  type ResolvedFeature,
} from '@/domain/features/featureGeometry';
import { formatArea, formatLength } from '@/domain/features/featureText';
import type { OutlineType } from '@/types/featureDraft';
import { DetailRow } from '../ui';

/** Lengths, area and diameter of a line, polygon or pipe. */
export function FeatureFigures({
  type,
  feature,
  points,
}: ResolvedFeature & { type: OutlineType }): ReactElement {
  const { t } = useTranslation('drawing');
  const isPolygon = type === 'polygon';
  const slopeLength = isPolygon ? undefined : computeSlopeLength(points);
  return (
    <>
      {isPolygon && (
        <DetailRow
          isNumeric
          label={t('fields.area')}
          value={formatArea(computeEnclosedArea(points), feature.lot?.land_category)}
        />
      )}
      <DetailRow
        isNumeric
        label={t(isPolygon ? 'fields.perimeter' : 'fields.length')}
        value={formatLength(computeLength(type, points))}
      />
      {slopeLength !== undefined && (
        <DetailRow isNumeric label={t('fields.slopeLength')} value={formatLength(slopeLength)} />
      )}
      {feature.pipe_diameter_mm !== undefined && (
        <DetailRow isNumeric label={t('fields.diameter')} value={`${feature.pipe_diameter_mm} mm`} />
      )}
    </>
  );
}
