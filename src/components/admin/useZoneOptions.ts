import { useTranslation } from 'react-i18next';
import { PLANE_ZONES } from '@/domain/geodesy/planeZones';
import { type MessageKey, translateKey } from '@/i18n/messages';
import type { ChoiceOption } from '../ui';

/** Zones 1 to 19, each described by the area that it covers. */
export function useZoneOptions(): ChoiceOption<number>[] {
  const { t, i18n } = useTranslation('admin');
  return PLANE_ZONES.map(({ zone, numeral }) => ({
    value: zone,
    label: t('site.zoneName', { zone, numeral }),
    description: translateKey(i18n, `admin:zoneAreas.${numeral}` as MessageKey),
  }));
}
