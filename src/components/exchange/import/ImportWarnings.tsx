import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFixed } from '@/domain/text/numbers';
import type { ImportReview } from '@/hooks/exchange/useImportReview';
import { Banner } from '../../ui';

/** Everything that decides where the drawing lands. */
export function ImportWarnings({
  review: { settings, preview, site, choices },
}: {
  review: ImportReview;
}): ReactElement | null {
  const { t } = useTranslation('cad');
  if (!settings) return null;
  const { source, placement, availableDestinations, destination } = settings;
  if (availableDestinations.length === 1) {
    const datum = source.declaredDatum === 'tokyo' ? 'tokyo' : 'arbitrary';
    return (
      <Banner severity="warning" title={t(`datum.${datum}.title`)} message={t(`datum.${datum}.message`)} />
    );
  }
  if (!preview || destination === 'coordinateSet') return null;

  const { distanceWarning, siteGapMeters } = preview;
  const zones = { sourceZone: placement.sourceZone, zone: site.zone };
  return (
    <>
      {distanceWarning && (
        <Banner
          severity="warning"
          title={t('distance.title')}
          message={t(`distance.${distanceWarning.reason}`, {
            distance: formatFixed(distanceWarning.distanceMeters / 1000, 1),
          })}
        />
      )}
      {!distanceWarning && siteGapMeters !== undefined && (
        <Banner
          severity="info"
          message={
            siteGapMeters < 1
              ? t('placement.onSite')
              : t('placement.nearSite', { distance: Math.round(siteGapMeters) })
          }
        />
      )}
      {placement.isAxisSwapped && choices.isAxisSwapped === undefined && (
        <Banner severity="warning" message={t('placement.swapProposed')} />
      )}
      {zones.sourceZone !== zones.zone && <Banner severity="warning" message={t('zone.message', zones)} />}
    </>
  );
}
