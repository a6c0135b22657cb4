import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMetersForInput, formatPosition } from '@/domain/measurement/pointText';
import { TaskCancelledError } from '@/domain/task';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useEditMerger } from '@/hooks/forms/useEditMerger';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useFarFromSiteGuard } from '@/hooks/measurement/useFarFromSiteGuard';
import { toAttributesInput, usePointAttributesSchema } from '@/hooks/points/usePointAttributesSchema';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { coordinateSchema, heightSchema, type NamedPosition } from '@/types/primitives';
import type { PointAttributes, SurveyPoint } from '@/types/records/surveyPoint';
import { FormDialog, FormNumberField, Text } from '../ui';
import { PointAttributeFields } from './PointAttributeFields';

export type PointFormValues = PointAttributes & NamedPosition;

interface PointFormDialogProps {
  title: string;
  /** A stored point, or the proposal for a new one. */
  point: SurveyPoint | (PointAttributes & Partial<NamedPosition>);
  onSubmit: (values: PointFormValues) => Promise<unknown>;
  onClose: () => void;
}

const POSITION_INPUT_SHAPE = {
  x: createNumberInputSchema(coordinateSchema, 'm'),
  y: createNumberInputSchema(coordinateSchema, 'm'),
  h: createNumberInputSchema(heightSchema.optional(), 'm'),
};

/** The coordinates of a measured point follow from its observation, so they are shown and cannot be typed. */
export function PointFormDialog({ title, point, onSubmit, onClose }: PointFormDialogProps): ReactElement {
  const { t } = useTranslation('points');
  const { sectionScope } = useOpenSite();
  const confirmPosition = useFarFromSiteGuard();
  const storedPoint = 'id' in point ? point : undefined;
  const schema = usePointAttributesSchema(storedPoint ?? sectionScope, storedPoint?.name).extend(
    POSITION_INPUT_SHAPE,
  );
  const form = useSchemaForm(schema, {
    ...toAttributesInput(point),
    x: formatMetersForInput(point.x),
    y: formatMetersForInput(point.y),
    h: formatMetersForInput(point.h),
  });
  const { control } = form;
  const mergeEdits = useEditMerger(form, storedPoint);

  async function submitPoint(formValues: PointFormValues): Promise<void> {
    const values = mergeEdits(formValues);
    const isNewPosition = values.x !== storedPoint?.x || values.y !== storedPoint.y;
    if (isNewPosition && !(await confirmPosition(values))) throw new TaskCancelledError();
    await onSubmit(values);
  }

  return (
    <FormDialog title={title} form={form} onSubmit={submitPoint} onClose={onClose}>
      <FormProvider {...form}>
        <PointAttributeFields>
          {storedPoint && storedPoint.fix !== 'manual' ? (
            <Text variant="numeric">{formatPosition(storedPoint)}</Text>
          ) : (
            <>
              <FormNumberField control={control} name="x" label={t('fields.x')} unit="m" />
              <FormNumberField control={control} name="y" label={t('fields.y')} unit="m" />
              <FormNumberField
                control={control}
                name="h"
                label={t('fields.h')}
                hint={t('fields.optionalHeight')}
                unit="m"
              />
            </>
          )}
        </PointAttributeFields>
      </FormProvider>
    </FormDialog>
  );
}
