import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMetersForInput } from '@/domain/measurement/pointText';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useAntennaHeight } from '@/hooks/measurement/useAntennaHeight';
import { useNextPoint } from '@/hooks/measurement/useNextPoint';
import { toAttributesInput, usePointAttributesSchema } from '@/hooks/points/usePointAttributesSchema';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { antennaHeightSchema } from '@/types/records/pointObservation';
import { PointAttributeFields } from '../points/PointAttributeFields';
import { FormDialog, FormNumberField } from '../ui';
import { MeasurementDefaultsSetting } from './MeasurementDefaultsSetting';

export function NextPointDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('measure');
  const [nextPoint, setNextPoint] = useNextPoint();
  const { antennaHeight, setAntennaHeight } = useAntennaHeight();
  const schema = usePointAttributesSchema(useOpenSite().sectionScope).extend({
    height: createNumberInputSchema(antennaHeightSchema.optional(), 'm'),
  });
  const form = useSchemaForm(schema, {
    ...toAttributesInput(nextPoint),
    height: formatMetersForInput(antennaHeight),
  });
  return (
    <FormDialog
      title={t('setup.title')}
      form={form}
      onClose={onClose}
      onSubmit={({ height, ...attributes }) => {
        setNextPoint(attributes);
        setAntennaHeight(height);
      }}
    >
      <FormProvider {...form}>
        <PointAttributeFields>
          <FormNumberField
            control={form.control}
            name="height"
            label={t('antenna.label')}
            hint={t('antenna.hint')}
            unit="m"
          />
        </PointAttributeFields>
      </FormProvider>
      <MeasurementDefaultsSetting />
    </FormDialog>
  );
}
