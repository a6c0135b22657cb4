import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { intersectDistances } from '@/domain/cogo/constructions';
import { formatMeters } from '@/domain/text/numbers';
import { useLengthInput } from '@/hooks/points/useLengthInput';
import { usePointSlots } from '@/hooks/points/usePointSlots';
import { PointSelectField } from '../points/PointSelectField';
import { ChoiceChips, NumberField, Row } from '../ui';
import { type Construction, ConstructionPanel } from './ConstructionPanel';

const SIDES = ['left', 'right'] as const;

export function DistanceIntersectionTool(): ReactElement {
  const { t } = useTranslation('points', { keyPrefix: 'cogo.distances' });
  const { slotPoints, getFieldProps } = usePointSlots(2);
  const distances = [useLengthInput({ isSigned: false }), useLengthInput({ isSigned: false })];
  // Two distances give two points. Neither is the default, so the mirror image is never saved unnoticed.
  const [side, setSide] = useState<(typeof SIDES)[number]>();
  const [first, second] = slotPoints;

  function constructPoint(): Construction | undefined {
    const [firstDistance, secondDistance] = distances.map(({ meters }) => meters);
    if (!first || !second || !firstDistance || !secondDistance || !side) return undefined;
    return {
      ...intersectDistances([first, second], [firstDistance, secondDistance], side),
      note: t('note', {
        first: first.name,
        second: second.name,
        firstDistance: formatMeters(firstDistance),
        secondDistance: formatMeters(secondDistance),
        side: t(`sides.${side}`),
      }),
    };
  }

  return (
    <ConstructionPanel
      title={t('title')}
      points={slotPoints}
      constructPoint={constructPoint}
      getLines={(result) => [[first, result, second]]}
    >
      {['A', 'B'].map((letter, index) => (
        <Row key={letter} align="flex-start">
          <PointSelectField isFlexible label={t('point', { letter })} {...getFieldProps(index)} />
          <NumberField isFlexible label={t('distance', { letter })} {...distances[index].fieldProps} />
        </Row>
      ))}
      <ChoiceChips
        label={t('side')}
        options={SIDES.map((value) => ({ value, label: t(`sides.${value}`) }))}
        value={side}
        onChange={setSide}
      />
    </ConstructionPanel>
  );
}
