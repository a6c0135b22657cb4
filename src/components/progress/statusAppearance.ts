import type { ProgressStatus } from '@/types/records/progressCell';
import type { IconName, Severity } from '../ui';

export const STATUS_APPEARANCE: Record<ProgressStatus, { severity: Severity; icon: IconName }> = {
  not_started: { severity: 'neutral', icon: 'radio-button-unchecked' },
  in_progress: { severity: 'info', icon: 'timelapse' },
  done: { severity: 'success', icon: 'check-circle' },
  on_hold: { severity: 'warning', icon: 'pause-circle' },
};
