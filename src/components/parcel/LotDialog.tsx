import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LAND_CATEGORIES } from '@/domain/parcel/lot';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useEditMerger } from '@/hooks/forms/useEditMerger';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { nameSchema } from '@/types/primitives';
import { type Lot, lotSchema } from '@/types/records/lot';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordChange } from '@/types/records/tables';
import { FormDialog, FormNumberField, FormTextField, SelectField } from '../ui';
import { CornerField } from './CornerField';

const formSchema = z.object({
  lot_number: lotSchema.shape.lot_number,
  land_category: nameSchema,
  registered_area: createNumberInputSchema(lotSchema.shape.registered_area, 'm²'),
  cornerIds: z.array(z.string()),
});

interface LotDialogProps {
  title: string;
  initialLot?: Lot;
  /** Lets the user choose the corners among these points. */
  points?: readonly SurveyPoint[];
  /** The lot's own change comes last. An AppError is shown in the dialog. */
  buildChanges: (lot: Lot, cornerIds: string[]) => RecordChange[];
  onSaved?: (lotId: string) => void;
  onClose: () => void;
}

/** The register's entry for a lot: 地番, 地目 and 公簿地積. */
export function LotDialog({
  title,
  initialLot,
  points,
  buildChanges,
  onSaved,
  onClose,
}: LotDialogProps): ReactElement {
  const { t } = useTranslation('parcel');
  const saveChanges = useSaveChanges();
  const form = useSchemaForm(formSchema, {
    lot_number: initialLot?.lot_number ?? '',
    land_category: initialLot?.land_category ?? LAND_CATEGORIES[0],
    registered_area: initialLot?.registered_area?.toString() ?? '',
    cornerIds: [],
  });
  // A lot without a category is not registered yet, and takes the form's default.
  const mergeEdits = useEditMerger(form, initialLot?.land_category === undefined ? undefined : initialLot);
  const { field: category } = useController({ control: form.control, name: 'land_category' });
  const categoryOptions = [...new Set([...LAND_CATEGORIES, category.value])].map((value) => ({
    value,
    label: value,
  }));

  async function saveLot({ cornerIds, ...entry }: z.output<typeof formSchema>): Promise<void> {
    const changes = buildChanges({ ...initialLot, ...mergeEdits(entry) }, cornerIds);
    await saveChanges(changes);
    onSaved?.(changes[changes.length - 1].id);
  }

  return (
    <FormDialog title={title} form={form} onSubmit={saveLot} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="lot_number"
        label={t('fields.lotNumber')}
        placeholder="12-3"
      />
      <SelectField
        label={t('fields.landCategory')}
        options={categoryOptions}
        value={category.value}
        onChange={category.onChange}
      />
      <FormNumberField
        control={form.control}
        name="registered_area"
        label={t('fields.registeredArea')}
        hint={t('fields.registeredAreaHint')}
        unit="m²"
      />
      {points && <CornerField control={form.control} name="cornerIds" points={points} />}
    </FormDialog>
  );
}
