import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasQualityWarning } from '@/domain/measurement/pointQuality';
import { getPointSource } from '@/domain/measurement/pointSource';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { type IconName, StatusChip } from '../ui';

const SOURCE_ICONS: Record<string, IconName | undefined> = {
  manual: 'keyboard',
  imported: 'upload-file',
  computed: 'calculate',
};

export function PointFixChip({ point }: { point: SurveyPoint }): ReactElement {
  const { t } = useTranslation('points');
  const source = getPointSource(point);
  const label = t(`fixes.${source}`);
  if (point.fix === 'manual') return <StatusChip severity="info" icon={SOURCE_ICONS[source]} label={label} />;
  if (!hasQualityWarning(point)) return <StatusChip severity="success" label={label} />;
  return <StatusChip severity="warning" label={point.fix === 'fix' ? t('table.needsReview') : label} />;
}
