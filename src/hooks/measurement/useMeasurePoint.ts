import { getNextPointName } from '@/domain/measurement/pointNames';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { useMember } from '../directory/useDirectory';
import { useAddPoint } from '../points/useAddPoint';
import { useHeightCorrector } from './useHeightCorrector';
import { useNextPoint } from './useNextPoint';
import { useRunMeasurement } from './useRunMeasurement';

type PointOverrides = Partial<
  Pick<SurveyPointFields, 'name' | 'kind' | 'marker_type' | 'design' | 'checked_point'>
>;
type MeasuredPoint = SurveyPointFields & { id: string };

/**
 * Returns a function that measures a point and saves it in the selected section; it resolves to undefined when
 * nothing was saved. Without `overrides.name`, the point takes the next point's attributes and advances its name.
 */
export function useMeasurePoint(): (overrides?: PointOverrides) => Promise<MeasuredPoint | undefined> {
  const member = useMember();
  const [nextPoint, setNextPoint] = useNextPoint();
  const runMeasurement = useRunMeasurement();
  const correctHeight = useHeightCorrector();
  const addPoint = useAddPoint();

  return ({ name, kind, ...overrides } = {}) => {
    const attributes = name === undefined ? nextPoint : { name, kind: 'measured' as const };
    return runMeasurement({
      pointName: attributes.name,
      async saveMeasurement(measurement) {
        const fields = {
          ...attributes,
          ...correctHeight(measurement),
          ...overrides,
          kind: kind ?? attributes.kind,
          observer_id: member.id,
        };
        const id = await addPoint(fields);
        if (name === undefined) {
          setNextPoint({ ...nextPoint, name: getNextPointName(fields.name, []), note: undefined });
        }
        return { ...fields, id };
      },
    });
  };
}
