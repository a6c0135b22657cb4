import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeKnownPointShift, isShiftOutdated } from '@/domain/measurement/knownPointShift';
import { useCoordinateSettings } from '@/hooks/measurement/useCoordinateSettings';
import { useRecord } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { Banner, Button, ErrorBanner } from '../ui';

/** Shown after the known point of the site's shift was edited, until the shift is recomputed. */
export function OutdatedShiftBanner(): ReactElement | null {
  const { t } = useTranslation('coordinates');
  const { canEditSite } = useOpenSite();
  const { settings, saveSettings } = useCoordinateSettings();
  const shift = settings.known_point_shift;
  const knownPoint = useRecord('points', shift?.measurement?.point_id);
  const recomputation = useAsyncAction(async () => {
    if (!knownPoint || !shift?.measurement) return;
    const measurement = { ...shift.measurement, measured_at: shift.measured_at };
    await saveSettings({ known_point_shift: computeKnownPointShift(knownPoint, measurement) });
  });
  if (!isShiftOutdated(shift, knownPoint)) return null;

  return (
    <>
      <Banner
        severity="warning"
        message={t('shift.outdated')}
        actions={
          canEditSite && (
            <Button label={t('shift.recompute')} isBusy={recomputation.isBusy} onPress={recomputation.run} />
          )
        }
      />
      <ErrorBanner error={recomputation.error} />
    </>
  );
}
