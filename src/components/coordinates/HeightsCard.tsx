import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatOptionalLength, formatMetersForInput } from '@/domain/measurement/pointText';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCoordinateSettings } from '@/hooks/measurement/useCoordinateSettings';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { heightDatumOffsetSchema } from '@/types/records/coordinateSettings';
import { Button, Card, DetailRow, FormDialog, FormNumberField, Text } from '../ui';

const formSchema = z.object({ offset: createNumberInputSchema(heightDatumOffsetSchema.optional(), 'm') });

function HeightDatumDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('coordinates');
  const { settings, saveSettings } = useCoordinateSettings();
  const form = useSchemaForm(formSchema, { offset: formatMetersForInput(settings.height_datum_offset) });
  return (
    <FormDialog
      title={t('heights.editOffset')}
      form={form}
      onSubmit={({ offset }) => saveSettings({ height_datum_offset: offset })}
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="offset"
        label={t('heights.offset')}
        hint={t('heights.recomputeHint')}
        unit="m"
      />
    </FormDialog>
  );
}

export function HeightsCard(): ReactElement {
  const { t } = useTranslation('coordinates');
  const { site, canEditSite } = useOpenSite();
  const { settings } = useCoordinateSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card title={t('heights.title')}>
      <DetailRow label={t('heights.geoid')} value={site.geoid_model} />
      <DetailRow
        label={t('heights.offset')}
        value={formatOptionalLength(settings.height_datum_offset) ?? t('heights.notSet')}
      />
      <Text variant="secondary" color="mutedText">
        {t('heights.offsetHint')}
      </Text>
      {canEditSite && (
        <Button variant="secondary" label={t('heights.editOffset')} onPress={() => setIsDialogOpen(true)} />
      )}
      <Text variant="caption" color="mutedText">
        {t('heights.credit')}
      </Text>
      {isDialogOpen && <HeightDatumDialog onClose={() => setIsDialogOpen(false)} />}
    </Card>
  );
}
