import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LengthUnit } from '@/domain/exchange/readSource';
import { ChoiceChips } from '../ui';

interface UnitChipsProps {
  /** Default: both. */
  units?: readonly LengthUnit[];
  value: LengthUnit | undefined;
  hint?: string;
  onChange: (unit: LengthUnit) => void;
}

export function UnitChips({ units = ['m', 'mm'], ...props }: UnitChipsProps): ReactElement {
  const { t } = useTranslation('cad');
  const options = units.map((value) => ({ value, label: t(`unit.${value}`) }));
  return <ChoiceChips label={t('unit.label')} options={options} {...props} />;
}
