import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlaneZone } from '@/domain/geodesy/planeZones';
import { useCoordinateSettings } from '@/hooks/measurement/useCoordinateSettings';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import { type CoordinateFrame, coordinateFrameSchema } from '@/types/records/coordinateSettings';
import { Card, ChoiceChips, DetailRow, ErrorBanner } from '../ui';

export function FrameCard(): ReactElement {
  const { t } = useTranslation('coordinates');
  const { site, canEditSite } = useOpenSite();
  const { requestConfirmation } = useNotifications();
  const { settings, saveSettings } = useCoordinateSettings();
  const { zone, numeral, epsgCode } = getPlaneZone(site.plane_zone);

  const frameChange = useAsyncAction(async (frame: CoordinateFrame) => {
    if (frame === settings.frame) return;
    const isConfirmed = await requestConfirmation({
      title: t('system.confirmTitle'),
      message: t('system.confirmMessage', { frame: t(`frames.${frame}`), hint: t(`system.hints.${frame}`) }),
      confirmLabel: t('system.confirm'),
    });
    if (isConfirmed) await saveSettings({ frame });
  });

  return (
    <Card title={t('system.title')}>
      <DetailRow label={t('system.zone')} value={t('system.zoneValue', { zone, numeral, epsgCode })} />
      <ChoiceChips
        label={t('system.frame')}
        hint={t(`system.hints.${settings.frame}`)}
        options={coordinateFrameSchema.options.map((value) => ({ value, label: t(`frames.${value}`) }))}
        value={settings.frame}
        isDisabled={!canEditSite}
        onChange={frameChange.run}
      />
      <ErrorBanner error={frameChange.error} />
    </Card>
  );
}
