import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { measurementDefaultsSchema } from '@/domain/measurement/measurementDefaults';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { usePreference } from '@/hooks/usePreference';
import { measurementDefaultsPreference } from '@/store/measurement/measurementPreferences';
import { FormDialog, FormNumberField, ListRow, Row, SwitchRow, Text } from '../ui';

const { shape } = measurementDefaultsSchema;
const formSchema = measurementDefaultsSchema.extend({
  epoch_count: createNumberInputSchema(shape.epoch_count),
  horizontal_tolerance_mm: createNumberInputSchema(shape.horizontal_tolerance_mm, 'mm'),
  vertical_tolerance_mm: createNumberInputSchema(shape.vertical_tolerance_mm, 'mm'),
});

function MeasurementDefaultsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('measure');
  const [defaults, setDefaults] = usePreference(measurementDefaultsPreference);
  const form = useSchemaForm(formSchema, {
    epoch_count: String(defaults.epoch_count),
    has_two_sets: defaults.has_two_sets,
    horizontal_tolerance_mm: String(defaults.horizontal_tolerance_mm),
    vertical_tolerance_mm: String(defaults.vertical_tolerance_mm),
  });
  const { control } = form;
  const { field: twoSets } = useController({ control, name: 'has_two_sets' });
  return (
    <FormDialog title={t('defaults.title')} form={form} onSubmit={setDefaults} onClose={onClose}>
      <FormNumberField
        control={control}
        name="epoch_count"
        label={t('defaults.epochCount')}
        hint={t('defaults.epochCountHint')}
      />
      <SwitchRow
        label={t('defaults.twoSets')}
        description={t('defaults.twoSetsDescription')}
        isChecked={twoSets.value}
        onChange={twoSets.onChange}
      />
      <Row gap="md" align="flex-start">
        <FormNumberField
          isFlexible
          control={control}
          name="horizontal_tolerance_mm"
          label={t('defaults.horizontalTolerance')}
          unit="mm"
        />
        <FormNumberField
          isFlexible
          control={control}
          name="vertical_tolerance_mm"
          label={t('defaults.verticalTolerance')}
          unit="mm"
        />
      </Row>
      <Text variant="secondary" color="mutedText">
        {t('defaults.toleranceHint')}
      </Text>
    </FormDialog>
  );
}

export function MeasurementDefaultsSetting(): ReactElement {
  const { t } = useTranslation('measure');
  const [defaults] = usePreference(measurementDefaultsPreference);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const summaryLines = [
    t(defaults.has_two_sets ? 'defaults.twoSetSummary' : 'defaults.oneSetSummary', {
      epochCount: defaults.epoch_count,
    }),
    t('defaults.toleranceSummary', {
      horizontal: defaults.horizontal_tolerance_mm,
      vertical: defaults.vertical_tolerance_mm,
    }),
  ];
  return (
    <>
      <ListRow
        icon="tune"
        title={t('defaults.title')}
        description={summaryLines.join('\n')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <MeasurementDefaultsDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
