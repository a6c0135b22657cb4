import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { intersectLines } from '@/domain/cogo/constructions';
import { usePointSlots } from '@/hooks/points/usePointSlots';
import { PointSelectField } from '../points/PointSelectField';
import { Row } from '../ui';
import { type Construction, ConstructionPanel } from './ConstructionPanel';

export function LineIntersectionTool(): ReactElement {
  const { t } = useTranslation('points', { keyPrefix: 'cogo.lines' });
  const { slotPoints, getFieldProps } = usePointSlots(4);
  const [firstStart, firstEnd, secondStart, secondEnd] = slotPoints;

  function constructPoint(): Construction | undefined {
    if (!firstStart || !firstEnd || !secondStart || !secondEnd) return undefined;
    return {
      ...intersectLines([firstStart, firstEnd], [secondStart, secondEnd]),
      note: t('note', {
        first: `${firstStart.name}-${firstEnd.name}`,
        second: `${secondStart.name}-${secondEnd.name}`,
      }),
    };
  }

  return (
    <ConstructionPanel
      title={t('title')}
      points={slotPoints}
      constructPoint={constructPoint}
      getLines={(result) => [
        [firstStart, firstEnd],
        [secondStart, secondEnd],
        [firstEnd, result, secondEnd],
      ]}
    >
      {[1, 2].map((lineNumber, index) => (
        <Row key={lineNumber} align="flex-start">
          <PointSelectField isFlexible label={t('start', { lineNumber })} {...getFieldProps(2 * index)} />
          <PointSelectField isFlexible label={t('end', { lineNumber })} {...getFieldProps(2 * index + 1)} />
        </Row>
      ))}
    </ConstructionPanel>
  );
}
