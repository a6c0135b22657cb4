import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { toleranceSchema } from '@/types/records/restorationJob';
import { Button, FormDialog, FormNumberField } from '../ui';

const formSchema = z.object({ toleranceMm: createNumberInputSchema(toleranceSchema, 'mm') });

interface ToleranceProps {
  toleranceMm: number;
  onChange: (toleranceMm: number) => void;
}

function ToleranceDialog({
  toleranceMm,
  onChange,
  onClose,
}: ToleranceProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('restoration');
  const form = useSchemaForm(formSchema, { toleranceMm: String(toleranceMm) });
  return (
    <FormDialog
      title={t('fit.tolerance')}
      form={form}
      onSubmit={(values) => onChange(values.toleranceMm)}
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="toleranceMm"
        label={t('fit.tolerance')}
        unit="mm"
        autoFocus
      />
    </FormDialog>
  );
}

export function ToleranceButton(props: ToleranceProps): ReactElement {
  const { t } = useTranslation('restoration');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="tune"
        label={t('fit.toleranceValue', { tolerance: props.toleranceMm })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ToleranceDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
