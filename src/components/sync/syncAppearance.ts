import type { TFunction } from 'i18next';
import type { SyncState, SyncStatus } from '@/hooks/sync/useSyncStatus';
import type { ColorName } from '@/theme/colors';
import type { IconName } from '../ui';

export const SYNC_APPEARANCE: Record<SyncState, { icon: IconName; color: ColorName }> = {
  synced: { icon: 'cloud-done', color: 'success' },
  connecting: { icon: 'cloud-queue', color: 'mutedText' },
  downloading: { icon: 'cloud-download', color: 'accent' },
  pending: { icon: 'sync', color: 'accent' },
  offline: { icon: 'cloud-off', color: 'warning' },
  failed: { icon: 'sync-problem', color: 'danger' },
};

export function formatSyncState(t: TFunction<'sync'>, { state, pendingCount }: SyncStatus): string {
  const key = state === 'offline' && pendingCount > 0 ? 'offlinePending' : state;
  return t(`states.${key}`, { count: pendingCount });
}
