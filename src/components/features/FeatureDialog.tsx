import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { FeatureAttributes } from '@/hooks/features/useSaveFeature';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useEditMerger } from '@/hooks/forms/useEditMerger';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { featureTable } from '@/types/records/feature';
import { FormDialog, FormNumberField, FormTextField } from '../ui';

interface FeatureDialogProps {
  title: string;
  attributes: FeatureAttributes;
  isPipe: boolean;
  onSubmit: (attributes: FeatureAttributes) => Promise<void>;
  onClose: () => void;
}

export function FeatureDialog({
  attributes,
  isPipe,
  onSubmit,
  ...dialogProps
}: FeatureDialogProps): ReactElement {
  const { t } = useTranslation('drawing');
  const { name, layer, pipe_diameter_mm: diameterSchema } = featureTable.fields.shape;
  const pipe_diameter_mm = createNumberInputSchema<number | undefined>(
    isPipe ? diameterSchema.unwrap() : diameterSchema,
    'mm',
  );
  const form = useSchemaForm(z.object({ name, layer, pipe_diameter_mm }), {
    name: attributes.name,
    layer: attributes.layer,
    pipe_diameter_mm: String(attributes.pipe_diameter_mm ?? ''),
  });
  const mergeEdits = useEditMerger(form, attributes);
  return (
    <FormDialog {...dialogProps} form={form} onSubmit={(values) => onSubmit(mergeEdits(values))}>
      <FormTextField control={form.control} name="name" label={t('fields.name')} />
      {isPipe && (
        <FormNumberField
          control={form.control}
          name="pipe_diameter_mm"
          label={t('fields.diameter')}
          unit="mm"
        />
      )}
      <FormTextField
        control={form.control}
        name="layer"
        label={t('fields.layer')}
        hint={t('fields.layerHint')}
      />
    </FormDialog>
  );
}
