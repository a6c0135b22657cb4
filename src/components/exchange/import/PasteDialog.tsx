import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { checkFileSize, readTableSource, type Source } from '@/domain/exchange/readSource';
import { runTask } from '@/domain/task';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { FormDialog, FormTextField } from '../../ui';

interface PasteDialogProps {
  initialText: string;
  onSubmit: (text: string, source: Source) => void;
  onClose: () => void;
}

const pasteSchema = z.object({ text: z.string().min(1) });

export function PasteDialog({ initialText, onSubmit, onClose }: PasteDialogProps): ReactElement {
  const { t } = useTranslation('cad');
  const form = useSchemaForm(pasteSchema, { text: initialText });

  async function readText({ text }: z.infer<typeof pasteSchema>): Promise<void> {
    checkFileSize(text.length);
    onSubmit(text, await runTask(readTableSource(text)));
  }

  return (
    <FormDialog
      title={t('paste.title')}
      form={form}
      submitLabel={t('paste.submit')}
      onSubmit={readText}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('paste.label')}
        hint={t('paste.hint')}
        placeholder="K1, -35000.123, -6000.456, 12.345"
        multiline
        autoFocus
        autoCorrect={false}
        style={{ height: 200 }}
      />
    </FormDialog>
  );
}
