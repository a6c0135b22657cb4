import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { spacing } from '@/theme/metrics';
import { Icon, Text, Touchable } from '../ui';
import { formatSyncState, SYNC_APPEARANCE } from './syncAppearance';

const CONFLICT_APPEARANCE = { icon: 'merge-type', color: 'warning' } as const;

export function SyncIndicator(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  const conflictCount = status.state === 'synced' ? status.conflicts.length : 0;
  const { icon, color } = conflictCount > 0 ? CONFLICT_APPEARANCE : SYNC_APPEARANCE[status.state];
  const label =
    conflictCount > 0 ? t('conflict.count', { count: conflictCount }) : formatSyncState(t, status);
  return (
    <Touchable
      testID="sync-indicator"
      aria-label={t('indicatorLabel', { state: label })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.indicator}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="caption" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  label: { maxWidth: 80, fontWeight: '600' },
});
