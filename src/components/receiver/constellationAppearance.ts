import type { Constellation, Satellite } from '@/domain/gnss/satellites';
import { brandColors } from '@/theme/colors';

/** `prefix` is the RINEX system letter, which identifies a constellation without its colour. For use on navy. */
export const CONSTELLATION_APPEARANCE: Record<Constellation, { prefix: string; color: string }> = {
  gps: { prefix: 'G', color: brandColors.paleBlue },
  qzss: { prefix: 'J', color: brandColors.green },
  glonass: { prefix: 'R', color: brandColors.amber },
  galileo: { prefix: 'E', color: brandColors.white },
  beidou: { prefix: 'C', color: brandColors.red },
  navic: { prefix: 'I', color: brandColors.yellow },
  sbas: { prefix: 'S', color: brandColors.grey },
};

/** The RINEX name, such as J03. */
export function formatSatelliteName({ constellation, number }: Satellite): string {
  return CONSTELLATION_APPEARANCE[constellation].prefix + String(number).padStart(2, '0');
}
