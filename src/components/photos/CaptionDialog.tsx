import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sortByName } from '@/domain/text/search';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useProcesses } from '@/hooks/progress/useProcesses';
import { useRecords } from '@/hooks/records/useRecords';
import { PHOTO_VIEWS, type PhotoCaption, photoCaptionSchema } from '@/types/records/photo';
import type { RecordScope } from '@/types/records/table';
import { Banner, ChoiceChips, FormDialog, FormTextField, SelectField } from '../ui';
import { listRecordOptions } from './recordOptions';

const { process_id, point_id, view } = photoCaptionSchema.shape;
/** react-hook-form replaces undefined with the default value, so null stands for a cleared field. */
const formSchema = photoCaptionSchema.extend({
  process_id: process_id.nullable(),
  point_id: point_id.nullable(),
  view: view.nullable(),
});

interface CaptionDialogProps {
  caption: PhotoCaption;
  /** Its points and processes are offered, with the site's common processes. */
  scope: RecordScope;
  /** Default: 1. */
  photoCount?: number;
  onSubmit: (caption: PhotoCaption) => Promise<void> | void;
  onClose: () => void;
}

export function CaptionDialog({
  caption,
  scope,
  photoCount = 1,
  onSubmit,
  onClose,
}: CaptionDialogProps): ReactElement {
  const { t } = useTranslation('photos');
  const form = useSchemaForm(formSchema, caption);
  const values = useWatch({ control: form.control });
  const points = useRecords('points', scope);
  const pointOptions = useMemo(() => listRecordOptions(sortByName(points), t('notSet')), [points, t]);
  const processes = useProcesses().filter(
    ({ section_id }) => section_id === null || section_id === scope.section_id,
  );
  const changeOptions = { shouldDirty: true };
  return (
    <FormDialog
      title={t('caption.title')}
      form={form}
      onClose={onClose}
      onSubmit={(input) =>
        onSubmit({
          title: input.title,
          process_id: input.process_id ?? undefined,
          point_id: input.point_id ?? undefined,
          view: input.view ?? undefined,
        })
      }
    >
      {photoCount > 1 && <Banner severity="info" message={t('caption.multiple', { total: photoCount })} />}
      <FormTextField control={form.control} name="title" label={t('fields.title')} />
      <SelectField
        label={t('fields.process')}
        options={listRecordOptions(processes, t('notSet'))}
        value={values.process_id ?? undefined}
        onChange={(id) => form.setValue('process_id', id ?? null, changeOptions)}
      />
      <SelectField
        label={t('fields.point')}
        options={pointOptions}
        value={values.point_id ?? undefined}
        onChange={(id) => {
          form.setValue('point_id', id ?? null, changeOptions);
          form.setValue('view', id ? (values.view ?? 'close') : null, changeOptions);
        }}
      />
      {values.point_id ? (
        <ChoiceChips
          label={t('fields.view')}
          options={PHOTO_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={values.view ?? undefined}
          onChange={(value) => form.setValue('view', value, changeOptions)}
        />
      ) : null}
    </FormDialog>
  );
}
