import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LengthUnit } from '@/domain/exchange/readSource';
import { ChoiceChips } from '../ui';

interface UnitChipsProps {
  value: LengthUnit | undefined;
  hint?: string;
  onChange: (unit: LengthUnit) => void;
}

export function UnitChips(props: UnitChipsProps): ReactElement {
  const { t } = useTranslation('cad');
  const options = (['m', 'mm'] as const).map((value) => ({ value, label: t(`unit.${value}`) }));
  return <ChoiceChips label={t('unit.label')} options={options} {...props} />;
}
