import { useState } from 'react';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { useMapPress } from '../map/useMapPress';
import { useMapSelection } from '../map/useMapSelection';
import { useSectionRecords } from '../records/useRecords';

interface PointSlots {
  /** One entry per slot. */
  slotPoints: (SurveyPoint | undefined)[];
  /** The props of the slot's PointSelectField. */
  getFieldProps: (slotIndex: number) => {
    points: readonly SurveyPoint[];
    value: string | undefined;
    onChange: (point: SurveyPoint) => void;
  };
}

/**
 * The points that a map tool works on. They start as the map's selection. A press on a point fills the first empty
 * slot, or starts again when all are filled.
 */
export function usePointSlots(slotCount: number): PointSlots {
  const points = useSectionRecords('points');
  const [pointIds, setPointIds] = useState<(string | undefined)[]>(useMapSelection().pointIds);
  const slotPoints = Array.from({ length: slotCount }, (_, index) =>
    points.find(({ id }) => id === pointIds[index]),
  );

  function setSlot(slotIndex: number, pointId: string): void {
    setPointIds(slotPoints.map((point, index) => (index === slotIndex ? pointId : point?.id)));
  }

  useMapPress(({ pointId }) => {
    if (pointId === undefined) return;
    const emptyIndex = slotPoints.indexOf(undefined);
    if (emptyIndex < 0) setPointIds([pointId]);
    else setSlot(emptyIndex, pointId);
  });

  return {
    slotPoints,
    getFieldProps: (slotIndex) => ({
      points,
      value: slotPoints[slotIndex]?.id,
      onChange: ({ id }) => setSlot(slotIndex, id),
    }),
  };
}
