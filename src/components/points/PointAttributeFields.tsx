import type { PropsWithChildren, ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PointAttributesInput } from '@/hooks/points/usePointAttributesSchema';
import { POINT_KINDS } from '@/types/records/surveyPoint';
import { FormTextField, Row, SelectField } from '../ui';
import { MarkerTypeField } from './MarkerTypeField';

/** Name, kind, marker and note of the form in the enclosing FormProvider. `children` follow the name. */
export function PointAttributeFields({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('points');
  const { control } = useFormContext<PointAttributesInput>();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: markerType } = useController({ control, name: 'marker_type' });
  return (
    <>
      <FormTextField control={control} name="name" label={t('fields.name')} autoCorrect={false} />
      {children}
      <Row gap="md" align="flex-start">
        <SelectField
          isFlexible
          label={t('fields.kind')}
          options={POINT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
        <MarkerTypeField
          isFlexible
          label={t('fields.markerType')}
          value={markerType.value}
          onChange={markerType.onChange}
        />
      </Row>
      <FormTextField control={control} name="note" label={t('fields.note')} />
    </>
  );
}
