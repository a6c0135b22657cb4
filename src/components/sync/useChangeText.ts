import { useTranslation } from 'react-i18next';
import { listFieldDifferences } from '@/domain/records/fieldDifferences';
import { getRecordName } from '@/domain/records/recordFields';
import { formatDateTime } from '@/domain/text/dates';
import { formatMeters } from '@/domain/text/numbers';
import { useDirectory, useMemberName } from '@/hooks/directory/useDirectory';
import { type MessageKey, translateKey } from '@/i18n/messages';
import type { OutboxItem } from '@/services/sync/outboxes';
import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import type { ConflictNotice, PendingChange } from '@/types/sync';

export interface ConflictRow {
  label: string;
  local: string;
  remote: string;
}

interface ChangeText {
  formatRecord(kind: TableName | OutboxItem['kind'], name: string): string;
  formatChange(change: PendingChange): string;
  formatLocation(scope: RecordScope): string;
  listConflictRows(conflict: ConflictNotice): ConflictRow[];
}

const METER_FIELDS = ['x', 'y', 'h', 'ell_h', 'antenna_height', 'height_datum_offset'];
const ENUM_MESSAGE_PREFIXES: Record<string, string | undefined> = {
  kind: 'points:kinds',
  fix: 'points:fixes',
  marker_type: 'points:markerTypes',
  frame: 'coordinates:frames',
  status: 'progress:statuses',
};

/** Describes changes in the user's words. */
export function useChangeText(): ChangeText {
  const { t, i18n } = useTranslation('sync');
  const { organization, sites, sections } = useDirectory();
  const getMemberName = useMemberName();

  function formatValue(key: string, value: unknown): string {
    if (value === undefined || value === '') return '—';
    if (Array.isArray(value)) return t('conflict.itemCount', { count: value.length });
    if (key === 'assignee_id') return getMemberName(String(value));
    if (METER_FIELDS.includes(key)) return formatMeters(Number(value));
    const prefix = ENUM_MESSAGE_PREFIXES[key];
    return prefix ? translateKey(i18n, `${prefix}.${value}` as MessageKey) : String(value);
  }

  const formatRecord: ChangeText['formatRecord'] = (kind, name) =>
    name ? t('namedRecord', { kind: t(`kinds.${kind}`), name }) : t(`kinds.${kind}`);

  return {
    formatRecord,
    formatChange: ({ table, record_name, op }) =>
      t('change', { record: formatRecord(table, record_name), operation: t(`operations.${op}`) }),
    formatLocation({ site_id, section_id }) {
      if (site_id === null) return organization.name;
      const site = sites.find(({ id }) => id === site_id);
      const section = sections.find(({ id }) => id === section_id);
      if (!site || (section_id !== null && !section)) return t('inaccessibleLocation');
      return section ? `${site.name} · ${section.name}` : site.name;
    },
    listConflictRows({ change, remote }) {
      if (!change.payload) {
        const remoteName = formatValue('name', getRecordName(remote.fields));
        return [{ label: t(`kinds.${change.table}`), local: t('conflict.deleted'), remote: remoteName }];
      }
      const rows = listFieldDifferences(change.payload, remote.fields)
        .filter(({ key }) => !remote.is_truncated || key in remote.fields)
        .filter(({ key }) => i18n.exists(`sync:fields.${key}`))
        .map(({ key, ...values }) => ({
          label: translateKey(i18n, `sync:fields.${key}` as MessageKey),
          local: formatValue(key, values.local),
          remote: formatValue(key, values.remote),
        }))
        .filter((row) => row.local !== row.remote);
      if (rows.length > 0) return rows;
      const [local, other] = [change.created_at, remote.updated_at].map((time) =>
        t('conflict.version', { time: formatDateTime(time) }),
      );
      return [{ label: t('fields.other'), local, remote: other }];
    },
  };
}
