import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildUpdate } from '@/domain/records/recordChanges';
import { formatMeters, formatSigned, toMillimeters } from '@/domain/text/numbers';
import {
  buildHeightPatch,
  createOffsetInterpolator,
  getMeasuredHeight,
  hasMeasuredHeight,
  hasShiftMismatch,
} from '@/domain/tin/heightCorrection';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useCorrections } from '@/hooks/tin/useCorrections';
import { useNotifications } from '@/hooks/useNotifications';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Banner, Button } from '../ui';

/** In a section that has a TIN correction, says of each measured point whether its height includes it. */
export function PointCorrectionStatus({ point }: { point: SurveyPoint }): ReactElement | null {
  const { t } = useTranslation('tin');
  const { showError } = useNotifications();
  const canChange = useCanChange();
  const saveChanges = useSaveChanges();
  const corrections = useCorrections(point);
  const interpolators = useMemo(
    () => corrections.map(({ control_points }) => createOffsetInterpolator(control_points)),
    [corrections],
  );
  if (!hasMeasuredHeight(point)) return null;

  if (point.tin_correction) {
    const offset = formatSigned(toMillimeters(point.tin_correction.offset), 0);
    const revertPoint = (): Promise<void> =>
      saveChanges([buildUpdate('points', point, buildHeightPatch(point))]).catch(showError);
    return (
      <Banner
        severity="info"
        message={t('point.corrected', { offset, measured: formatMeters(getMeasuredHeight(point)) })}
        actions={
          canChange(point) && (
            <Button variant="secondary" icon="undo" label={t('correction.revert')} onPress={revertPoint} />
          )
        }
      />
    );
  }
  if (corrections.length === 0) return null;
  const isCovered = interpolators.some((interpolateOffset) => interpolateOffset(point) !== undefined);
  const reason = corrections.every(({ control_points }) => hasShiftMismatch(point, control_points))
    ? 'shiftMismatch'
    : 'outside';
  return <Banner severity="warning" message={t(`point.${isCovered ? 'pending' : reason}`)} />;
}
