import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatMeters } from '@/domain/text/numbers';
import { buildHeightControl, hasMeasuredHeight } from '@/domain/tin/heightCorrection';
import { hasHeight } from '@/domain/tin/tinSurface';
import { createNumberInputSchema } from '@/hooks/forms/inputSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { heightSchema } from '@/types/primitives';
import type { HeightControl } from '@/types/records/tinCorrection';
import { PointSelectField } from '../points/PointSelectField';
import { FormDialog, FormNumberField } from '../ui';

interface ControlDialogProps {
  /** Absent for a new control point. */
  control?: HeightControl;
  onSubmit: (control: HeightControl) => void;
  onClose: () => void;
}

/** Pairs a measured point with the height that it is known to have. */
export function ControlDialog({ control, onSubmit, onClose }: ControlDialogProps): ReactElement {
  const { t } = useTranslation('tin');
  const points = useSectionRecords('points');
  const measuredPoints = useMemo(() => points.filter(hasMeasuredHeight), [points]);
  const knownPoints = useMemo(
    () => points.filter((point) => point.fix === 'manual' && hasHeight(point)),
    [points],
  );
  const [knownPointId, setKnownPointId] = useState<string>();
  const schema = z.object({
    pointId: z.string().refine((pointId) => measuredPoints.some(({ id }) => id === pointId)),
    knownHeight: createNumberInputSchema(heightSchema, 'm'),
  });
  const form = useSchemaForm(schema, {
    pointId: control?.point_id ?? '',
    knownHeight: control ? formatMeters(control.h) : '',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'pointId' });

  return (
    <FormDialog
      title={control?.name ?? t('controls.add')}
      form={form}
      onSubmit={({ pointId, knownHeight }) =>
        onSubmit(
          buildHeightControl(
            measuredPoints.find(({ id }) => id === pointId)!,
            knownHeight,
          ),
        )
      }
      onClose={onClose}
    >
      <PointSelectField
        label={t('controls.measuredPoint')}
        points={measuredPoints}
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={({ id }) => field.onChange(id)}
      />
      <FormNumberField control={form.control} name="knownHeight" label={t('controls.knownHeight')} unit="m" />
      {knownPoints.length > 0 && (
        <PointSelectField
          label={t('controls.knownPoint')}
          points={knownPoints}
          value={knownPointId}
          onChange={({ id, h }) => {
            setKnownPointId(id);
            form.setValue('knownHeight', formatMeters(h), { shouldDirty: true, shouldValidate: true });
          }}
        />
      )}
    </FormDialog>
  );
}
