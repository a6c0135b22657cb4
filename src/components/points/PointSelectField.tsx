import { type ReactElement, useMemo } from 'react';
import type { NamedPosition } from '@/types/primitives';
import { SelectField } from '../ui';
import type { FieldProps } from '../ui/Field';
import { buildPointOptions } from './pointOptions';

interface PointSelectFieldProps<Point> extends FieldProps {
  points: readonly Point[];
  /** The id of the selected point. */
  value: string | undefined;
  onChange: (point: Point) => void;
  isDisabled?: boolean;
}

/** Lists the points by name, with their coordinates. */
export function PointSelectField<Point extends NamedPosition & { id: string }>({
  points,
  onChange,
  ...fieldProps
}: PointSelectFieldProps<Point>): ReactElement {
  const options = useMemo(() => buildPointOptions(points), [points]);

  function selectPoint(pointId: string): void {
    const point = points.find(({ id }) => id === pointId);
    if (point) onChange(point);
  }

  return <SelectField {...fieldProps} options={options} onChange={selectPoint} />;
}
