import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStakeMarkerType } from '@/hooks/stakeout/useRecordStake';
import { MARKER_TYPES } from '@/types/records/surveyPoint';
import { SelectField } from '../ui';

export function MarkerTypeField(): ReactElement {
  const { t } = useTranslation(['stakeout', 'points']);
  const [markerType, setMarkerType] = useStakeMarkerType();
  const options = [undefined, ...MARKER_TYPES].map((value) => ({
    value,
    label: value ? t(`points:markerTypes.${value}`) : t('unspecifiedMarker'),
  }));
  return (
    <SelectField label={t('markerType')} options={options} value={markerType} onChange={setMarkerType} />
  );
}
