import type { ReactElement } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../ui';
import { useZoneOptions } from './useZoneOptions';

interface ZoneFieldProps<Input extends { plane_zone: number }, Output> {
  control: Control<Input, unknown, Output>;
  isDisabled?: boolean;
}

export function ZoneField<Input extends { plane_zone: number }, Output>({
  control,
  isDisabled,
}: ZoneFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation('admin');
  const options = useZoneOptions();
  const { field, fieldState } = useController({ control, name: 'plane_zone' as FieldPath<Input> });
  return (
    <SelectField<number>
      label={t('site.zone')}
      options={options}
      value={field.value}
      onChange={field.onChange}
      isDisabled={isDisabled}
      errorMessage={fieldState.error && t('site.zoneRequired')}
      hint={options.find(({ value }) => value === field.value)?.description ?? t('site.zoneHint')}
    />
  );
}
