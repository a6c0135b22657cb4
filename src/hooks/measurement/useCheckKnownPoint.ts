import { useTranslation } from 'react-i18next';
import { getDerivedPointName } from '@/domain/measurement/pointNames';
import { comparePositions } from '@/domain/measurement/positionDifference';
import { measurementDefaultsPreference } from '@/store/measurement/measurementPreferences';
import type { NamedPosition } from '@/types/primitives';
import { tolerancesSchema } from '@/types/records/pointObservation';
import { useSitePointsGetter } from '../points/useSitePointsGetter';
import { usePreference } from '../usePreference';
import { useServices } from '../useServices';
import { useMeasurePoint } from './useMeasurePoint';

/** Returns a function that measures a known point, saves the measurement as evidence and shows the difference. */
export function useCheckKnownPoint(): (knownPoint: NamedPosition) => Promise<void> {
  const { t } = useTranslation('measure');
  const { measurementSession: session } = useServices();
  const [defaults] = usePreference(measurementDefaultsPreference);
  const getSitePoints = useSitePointsGetter();
  const measurePoint = useMeasurePoint();

  return async ({ name, x, y, h }) => {
    const checkedPoint = { name, x, y, h, ...tolerancesSchema.parse(defaults) };
    const point = await measurePoint({
      name: getDerivedPointName(name, t('check.nameSuffix'), getSitePoints()),
      checked_point: checkedPoint,
    });
    if (!point) return;
    const difference = comparePositions(checkedPoint, point, checkedPoint);
    await session.runProcedure(() =>
      session.requestAnswer({ type: 'check_result', pointName: name, difference }),
    );
  };
}
