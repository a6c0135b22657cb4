import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '@/domain/AppError';
import { abbreviateValue } from '@/domain/text/abbreviation';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { useNotifications } from '@/hooks/useNotifications';
import { translateError } from '@/i18n/messages';
import type { SyncNotice } from '@/types/sync';
import { useChangeText } from './useChangeText';

const MAX_FIELD_COUNT = 3;

/** Tells the user of each new refusal or conflict, on whatever screen is open, without interrupting a measurement. */
export function useNoticeAlerts(): void {
  const { i18n } = useTranslation();
  const { notices } = useMemberSession().replica;
  const { showError } = useNotifications();
  const { formatChange, formatRecord, listConflictRows } = useChangeText();

  const showNotice = useEffectEvent((notice: SyncNotice) => {
    const { change } = notice;
    if (notice.kind === 'refusal') {
      const reason = translateError(i18n, new AppError(notice.reason.code, notice.reason.parameters));
      return showError(new AppError('sync:refusalNotice', { change: formatChange(change), reason }));
    }
    const rows = listConflictRows(notice).slice(0, MAX_FIELD_COUNT);
    const formatSide = (side: 'local' | 'remote'): string =>
      rows.map((row) => `${row.label} ${abbreviateValue(row[side])}`).join(', ');
    showError(
      new AppError('sync:conflictNotice', {
        record: formatRecord(change.table, change.record_name),
        kept: formatSide(notice.winner),
        overwritten: formatSide(notice.winner === 'local' ? 'remote' : 'local'),
      }),
    );
  });

  useEffect(() => {
    let lastQueueIndex = notices.getValue().at(-1)?.change.queue_index ?? -1;
    return notices.subscribe(() => {
      const latest = notices.getValue().at(-1);
      if (!latest || latest.change.queue_index <= lastQueueIndex) return;
      lastQueueIndex = latest.change.queue_index;
      showNotice(latest);
    });
  }, [notices]);
}
