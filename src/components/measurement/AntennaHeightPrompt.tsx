import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useAntennaHeight } from '@/hooks/measurement/useAntennaHeight';
import { antennaHeightSchema } from '@/types/records/pointObservation';
import { Button, Form, FormNumberField } from '../ui';

export const antennaHeightFormSchema = z.object({
  antennaHeight: createNumberInputSchema(antennaHeightSchema, 'm'),
});

/** The field starts empty: a proposed value would be accepted unread. */
export function AntennaHeightPrompt({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation('measure');
  const { setAntennaHeight } = useAntennaHeight();
  const form = useSchemaForm(antennaHeightFormSchema, { antennaHeight: '' });
  const submitForm = form.handleSubmit(({ antennaHeight }) => {
    setAntennaHeight(antennaHeight);
    onSaved();
  });
  return (
    <Form onSubmit={submitForm}>
      <FormNumberField
        autoFocus
        control={form.control}
        name="antennaHeight"
        label={t('antenna.label')}
        hint={t('antenna.hint')}
        unit="m"
        enterKeyHint="done"
      />
      <Button label={t('antenna.submit')} onPress={submitForm} />
    </Form>
  );
}
