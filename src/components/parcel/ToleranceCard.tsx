import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatLegalArea } from '@/domain/parcel/area';
import {
  formatSideName,
  type LotFeature,
  type LotSide,
  type LotSurvey,
  setRecordedLength,
} from '@/domain/parcel/lot';
import { formatTolerance, type ToleranceCheck } from '@/domain/parcel/tolerances';
import { buildUpdate } from '@/domain/records/recordChanges';
import { formatMeters, formatSigned } from '@/domain/text/numbers';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { sideLengthSchema } from '@/types/records/lot';
import { Card, Column, FormDialog, FormNumberField, ListRow, PagedRows, StatusChip } from '../ui';
import { AccuracyClassField } from './AccuracyClassField';

const lengthFormSchema = z.object({
  recordedLength: createNumberInputSchema(sideLengthSchema.optional(), 'm'),
});

export function ToleranceChip({
  isWithinTolerance,
}: Pick<ToleranceCheck, 'isWithinTolerance'>): ReactElement {
  const { t } = useTranslation('parcel');
  return (
    <StatusChip
      severity={isWithinTolerance ? 'success' : 'danger'}
      label={t(isWithinTolerance ? 'checks.within' : 'checks.exceeded')}
    />
  );
}

function RecordedLengthDialog({
  feature,
  side,
  onClose,
}: {
  feature: LotFeature;
  side: LotSide;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('parcel');
  const saveChanges = useSaveChanges();
  const form = useSchemaForm(lengthFormSchema, { recordedLength: side.recordedLength?.toString() ?? '' });
  const saveLength = (length: number | undefined): Promise<void> =>
    saveChanges([buildUpdate('features', feature, { lot: setRecordedLength(feature.lot, side, length) })]);
  return (
    <FormDialog
      title={formatSideName(side)}
      form={form}
      onSubmit={({ recordedLength }) => saveLength(recordedLength)}
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="recordedLength"
        label={t('checks.recordedLength')}
        hint={t('checks.recordedLengthHint')}
        unit="m"
        autoFocus
      />
    </FormDialog>
  );
}

/** The area against the register, and each side against its recorded length, which the owner enters here. */
export function ToleranceCard({
  survey: { feature, area, areaCheck, sides },
}: {
  survey: LotSurvey;
}): ReactElement {
  const { t } = useTranslation('parcel');
  const canChange = useCanChange();
  const [editedSide, setEditedSide] = useState<LotSide>();
  const describeCheck = (
    { difference, tolerance }: ToleranceCheck,
    recorded: number | undefined,
    decimalCount: number,
  ): string =>
    t('checks.comparison', {
      recorded: recorded?.toFixed(decimalCount),
      difference: formatSigned(difference, decimalCount),
      tolerance: formatTolerance(tolerance, decimalCount),
    });

  return (
    <Card title={t('checks.title')}>
      <AccuracyClassField />
      <Column gap="none">
        <ListRow
          testID="area-check"
          title={`${t('fields.legalArea')}\u2003${formatLegalArea(area, feature.lot.land_category)} m²`}
          description={
            areaCheck
              ? describeCheck(areaCheck, feature.lot.registered_area, 2)
              : t('checks.noRegisteredArea')
          }
          indicator={areaCheck && <ToleranceChip {...areaCheck} />}
        />
        <PagedRows
          items={sides}
          renderRow={(side) => (
            <ListRow
              key={side.from.id}
              testID={`side-${side.from.name}`}
              title={`${formatSideName(side)}\u2003${formatMeters(side.length)} m`}
              description={
                side.check ? describeCheck(side.check, side.recordedLength, 3) : t('checks.noRecordedLength')
              }
              indicator={side.check && <ToleranceChip {...side.check} />}
              onPress={canChange(feature) ? () => setEditedSide(side) : undefined}
            />
          )}
        />
      </Column>
      {editedSide && (
        <RecordedLengthDialog feature={feature} side={editedSide} onClose={() => setEditedSide(undefined)} />
      )}
    </Card>
  );
}
