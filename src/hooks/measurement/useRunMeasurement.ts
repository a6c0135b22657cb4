import type { ReductionContext } from '@/domain/measurement/reduction';
import { type MeasurementRequest, runMeasurement } from '@/services/measurement/runMeasurement';
import { measurementDefaultsPreference } from '@/store/measurement/measurementPreferences';
import type { CoordinateFrame } from '@/types/records/coordinateSettings';
import { useSitePointsGetter } from '../points/useSitePointsGetter';
import { useNotifications } from '../useNotifications';
import { usePreference } from '../usePreference';
import { useServices } from '../useServices';
import { useAntennaHeight } from './useAntennaHeight';
import { useParameterFileLoader, useReductionContext } from './useReductionContext';

type MeasurementOptions<Result> = Pick<
  MeasurementRequest<Result>,
  'pointName' | 'isFixRequired' | 'saveMeasurement'
> & {
  /** Default: the site's frame. */
  frame?: CoordinateFrame;
};

/** Runs a measurement with the open site's settings. It shows its own failures and never rejects. */
export function useRunMeasurement(): <Result>(
  options: MeasurementOptions<Result>,
) => Promise<Result | undefined> {
  const services = useServices();
  const { showError } = useNotifications();
  const [defaults] = usePreference(measurementDefaultsPreference);
  const { getAntennaHeight } = useAntennaHeight();
  const { settings, ...context } = useReductionContext();
  const loadParameterFiles = useParameterFileLoader();
  const getSitePoints = useSitePointsGetter();

  async function loadContext(frame = settings.frame): Promise<ReductionContext> {
    const needsFiles = frame === 'jgd' && services.gnss.getCoordinateEpoch() === 'current';
    return {
      ...context,
      settings: { ...settings, frame },
      geoid: await services.geoid.loadModel(),
      parameterFiles: needsFiles ? await loadParameterFiles() : [],
    };
  }

  return ({ frame, ...options }) =>
    runMeasurement(services, {
      ...options,
      defaults,
      sitePoints: getSitePoints(),
      getAntennaHeight,
      loadContext: () => loadContext(frame),
    }).catch((error: unknown) => void showError(error));
}
