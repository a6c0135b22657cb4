import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MARKER_TYPES, type MarkerType } from '@/types/records/surveyPoint';
import { SelectField } from '../ui';
import type { ChoiceProps } from '../ui/ChoiceChips';

export function MarkerTypeField(props: Omit<ChoiceProps<MarkerType | null>, 'options'>): ReactElement {
  const { t } = useTranslation('points');
  return (
    <SelectField
      {...props}
      options={[
        { value: null, label: t('fields.noMarker') },
        ...MARKER_TYPES.map((value) => ({ value, label: t(`markerTypes.${value}`) })),
      ]}
    />
  );
}
