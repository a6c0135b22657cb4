import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeOffsetPoint } from '@/domain/cogo/constructions';
import { formatMeters } from '@/domain/text/numbers';
import { useLengthInput } from '@/hooks/points/useLengthInput';
import { usePointSlots } from '@/hooks/points/usePointSlots';
import { PointSelectField } from '../points/PointSelectField';
import { NumberField, Row } from '../ui';
import { type Construction, ConstructionPanel } from './ConstructionPanel';

export function OffsetTool(): ReactElement {
  const { t } = useTranslation('points', { keyPrefix: 'cogo.offset' });
  const { slotPoints, getFieldProps } = usePointSlots(2);
  const along = useLengthInput({ isSigned: true });
  const right = useLengthInput({ isSigned: true });
  const [origin, direction] = slotPoints;

  function constructPoint(): Construction | undefined {
    if (!origin || !direction || along.meters === undefined || right.meters === undefined) return undefined;
    return {
      ...computeOffsetPoint([origin, direction], along.meters, right.meters),
      note: t('note', {
        origin: origin.name,
        direction: direction.name,
        along: formatMeters(along.meters),
        right: formatMeters(right.meters),
      }),
    };
  }

  return (
    <ConstructionPanel
      title={t('title')}
      points={slotPoints}
      constructPoint={constructPoint}
      getLines={() => [slotPoints]}
    >
      <Row align="flex-start">
        <PointSelectField isFlexible label={t('origin')} {...getFieldProps(0)} />
        <PointSelectField isFlexible label={t('direction')} {...getFieldProps(1)} />
      </Row>
      <Row align="flex-start">
        <NumberField isFlexible label={t('along')} {...along.fieldProps} />
        <NumberField isFlexible label={t('right')} {...right.fieldProps} />
      </Row>
    </ConstructionPanel>
  );
}
