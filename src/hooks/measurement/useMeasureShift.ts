import { useTranslation } from 'react-i18next';
import { AppError } from '@/domain/AppError';
import { computeKnownPointShift } from '@/domain/measurement/knownPointShift';
import { formatShift } from '@/domain/measurement/pointText';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { useNotifications } from '../useNotifications';
import { useServices } from '../useServices';
import { useCoordinateSettings } from './useCoordinateSettings';
import { useRunMeasurement } from './useRunMeasurement';

/** Returns a function that measures a known point without epoch correction, and offers the result as the site's shift. */
export function useMeasureShift(): (knownPoint: SurveyPoint) => Promise<void> {
  const { t } = useTranslation('coordinates');
  const { gnss } = useServices();
  const { requestConfirmation } = useNotifications();
  const { saveSettings } = useCoordinateSettings();
  const runMeasurement = useRunMeasurement();

  return async (knownPoint) => {
    if (gnss.getSolution()?.source === 'receiver' && gnss.getCoordinateEpoch() === 'reference') {
      throw new AppError('coordinates:shiftNotNeeded');
    }
    const measurement = await runMeasurement({
      pointName: knownPoint.name,
      frame: 'local',
      isFixRequired: true,
      saveMeasurement: (result) => Promise.resolve(result),
    });
    if (!measurement) return;
    const shift = computeKnownPointShift(knownPoint, measurement);
    const isConfirmed = await requestConfirmation({
      title: t('shift.confirmTitle'),
      message: t('shift.confirmMessage', { shift: formatShift(shift) }),
      confirmLabel: t('shift.confirm'),
    });
    if (isConfirmed) await saveSettings({ known_point_shift: shift });
  };
}
