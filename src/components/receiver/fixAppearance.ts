import type { FixStatus } from '@/domain/gnss/gnssEpoch';
import { brandColors } from '@/theme/colors';
import type { IconName } from '../ui';

/** Each status has its own icon, so that colour is never the only signal. The colours are for use with navy. */
export const FIX_APPEARANCE: Record<FixStatus, { color: `#${string}`; icon: IconName }> = {
  fix: { color: brandColors.green, icon: 'check-circle' },
  float: { color: brandColors.orange, icon: 'timelapse' },
  dgps: { color: brandColors.yellow, icon: 'adjust' },
  single: { color: brandColors.red, icon: 'error' },
  none: { color: brandColors.grey, icon: 'gps-off' },
};
