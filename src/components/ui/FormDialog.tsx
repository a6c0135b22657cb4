import type { PropsWithChildren, ReactElement } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation, useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Form } from './Form';

interface FormDialogProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** The dialog closes when this resolves. A rejection is shown, and the input is kept. */
  onSubmit: (values: Output) => Promise<unknown> | void;
  onClose: () => void;
  /** Default: Save. */
  submitLabel?: string;
}

export function FormDialog<Input extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  onClose,
  submitLabel,
  children,
}: FormDialogProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control: form.control });
  const submission = useAsyncAction(async (values: Output) => {
    await onSubmit(values);
    onClose();
  });
  const submitForm = form.handleSubmit((values) => submission.run(values));
  // A browser's Back button closes the screen below the dialog.
  useDiscardGuard(isDirty && !submission.isBusy);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={requestClose}
      actions={
        <>
          <Button isFlexible variant="secondary" label={t('actions.cancel')} onPress={requestClose} />
          <Button
            isFlexible
            label={submitLabel ?? t('actions.save')}
            isBusy={submission.isBusy}
            onPress={submitForm}
          />
        </>
      }
    >
      <ErrorBanner error={submission.error} />
      <Form onSubmit={submitForm}>{children}</Form>
    </Dialog>
  );
}
