import type { ReactElement } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { nameSchema } from '@/types/primitives';
import { FormDialog } from './FormDialog';
import { FormTextField } from './FormFields';

const nameFormSchema = z.object({ name: nameSchema });

interface NameDialogProps {
  title: string;
  label: string;
  initialName?: string;
  onSubmit: (name: string) => Promise<unknown> | void;
  onClose: () => void;
}

/** Asks for the name of a new or renamed item. */
export function NameDialog({
  title,
  label,
  initialName = '',
  onSubmit,
  onClose,
}: NameDialogProps): ReactElement {
  const form = useSchemaForm(nameFormSchema, { name: initialName });
  return (
    <FormDialog title={title} form={form} onSubmit={({ name }) => onSubmit(name)} onClose={onClose}>
      <FormTextField control={form.control} name="name" label={label} autoFocus enterKeyHint="done" />
    </FormDialog>
  );
}
