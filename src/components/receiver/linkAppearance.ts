import type { LinkState } from '@/services/receiver/receiverLink';
import type { IconName, Severity } from '../ui';

export const LINK_APPEARANCE: Record<LinkState['status'], { icon: IconName; severity: Severity }> = {
  disconnected: { icon: 'bluetooth-disabled', severity: 'neutral' },
  connecting: { icon: 'bluetooth-searching', severity: 'info' },
  connected: { icon: 'bluetooth-connected', severity: 'success' },
  reconnecting: { icon: 'bluetooth-searching', severity: 'warning' },
  lost: { icon: 'bluetooth-disabled', severity: 'danger' },
};
