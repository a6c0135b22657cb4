import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasQualityWarning } from '@/domain/measurement/pointQuality';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { StatusChip } from '../ui';

export function PointFixChip({ point }: { point: SurveyPoint }): ReactElement {
  const { t } = useTranslation('points');
  const label = t(`fixes.${point.fix}`);
  if (point.fix === 'manual') return <StatusChip severity="info" icon="keyboard" label={label} />;
  if (!hasQualityWarning(point)) return <StatusChip severity="success" label={label} />;
  return <StatusChip severity="warning" label={point.fix === 'fix' ? t('table.needsReview') : label} />;
}
