import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  type CellProgress,
  deriveStatus,
  diffProgress,
  getImpliedPercent,
} from '@/domain/progress/progressStatus';
import { parseQuantity } from '@/domain/text/numbers';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import type { Member } from '@/types/directory';
import { PROGRESS_STATUSES, progressCellTable, type ProgressStatus } from '@/types/records/progressCell';
import { ChoiceChips, FormDialog, FormTextField, NumberField, SelectField } from '../ui';

const { shape } = progressCellTable.fields;
const cellFormSchema = z.object({
  status: shape.status,
  percent: createNumberInputSchema(shape.percent, '%'),
  note: shape.note,
  assigneeId: shape.assignee_id.nullable(),
});

const PERCENT_PRESETS = ['25', '50', '75'].map((value) => ({ value, label: `${value}%` }));

interface CellFormProps extends PropsWithChildren {
  title: string;
  progress: CellProgress;
  /** Absent when the member cannot assign the cell. */
  assignableMembers: Member[] | undefined;
  /** Receives only what the user changed, since a colleague can change the rest while the form is open. */
  onSubmit: (patch: Partial<CellProgress>) => Promise<void>;
  onClose: () => void;
}

export function CellForm({
  title,
  progress,
  assignableMembers,
  onSubmit,
  onClose,
  children,
}: CellFormProps): ReactElement {
  const { t } = useTranslation('progress');
  const [initialProgress] = useState(progress);
  const form = useSchemaForm(cellFormSchema, {
    status: progress.status,
    percent: String(progress.percent),
    note: progress.note,
    assigneeId: progress.assignee_id ?? null,
  });
  const { control } = form;
  const status = useController({ control, name: 'status' });
  const percent = useController({ control, name: 'percent' });
  const assignee = useController({ control, name: 'assigneeId' });

  function changeStatus(nextStatus: ProgressStatus): void {
    status.field.onChange(nextStatus);
    percent.field.onChange(String(getImpliedPercent(nextStatus) ?? percent.field.value));
  }

  function changePercent(text: string): void {
    const nextPercent = parseQuantity(text, '%');
    percent.field.onChange(text);
    if (nextPercent !== undefined) status.field.onChange(deriveStatus(status.field.value, nextPercent));
  }

  return (
    <FormDialog
      title={title}
      form={form}
      onSubmit={({ assigneeId, ...values }) =>
        onSubmit(diffProgress(initialProgress, { ...values, assignee_id: assigneeId ?? undefined }))
      }
      onClose={onClose}
    >
      <ChoiceChips
        label={t('status')}
        options={PROGRESS_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
        value={status.field.value}
        onChange={changeStatus}
      />
      <NumberField
        label={t('percent')}
        unit="%"
        keyboardType="number-pad"
        value={percent.field.value}
        onChangeText={changePercent}
        errorMessage={percent.fieldState.error?.message}
      />
      <ChoiceChips
        isLabelHidden
        label={t('percent')}
        options={PERCENT_PRESETS}
        value={percent.field.value}
        onChange={changePercent}
      />
      <FormTextField control={control} name="note" label={t('note')} multiline />
      {assignableMembers && (
        <SelectField
          label={t('assignee')}
          options={[
            { value: null, label: t('unassigned') },
            ...assignableMembers.map(({ id, display_name }) => ({ value: id, label: display_name })),
          ]}
          value={assignee.field.value}
          onChange={assignee.field.onChange}
        />
      )}
      {children}
    </FormDialog>
  );
}
