import { strToU8 } from 'fflate';
import { FORMAT_VERSION, type Member, type Site, type WorkSection } from '@/types/directory';
import type { Message } from '@/types/message';
import type { StoredRecord, TableName } from '@/types/records/tables';
import type { Drawing } from '../cad/drawing';
import { formatFrameLabel } from '../cad/frameLabel';
import { listReplicatedTables } from '../records/scopes';
import { formatMeters } from '../text/numbers';
import { encodeSpreadsheetCsv, toTextCell } from '../text/spreadsheet';
import type { ZipEntry } from '../zip/streamZip';

/** Everything of one site that a member may read. */
export interface SiteContent {
  site: Site;
  sections: WorkSection[];
  members: Member[];
  messages: Message[];
  listRecords<Table extends TableName>(table: Table): StoredRecord<Table>[];
}

export function buildJsonEntry(name: string, value: unknown): ZipEntry {
  return { name, bytes: strToU8(JSON.stringify(value, undefined, 1)), isCompressed: true };
}

/** JSON has no typed arrays and no NaN, so vertices become arrays in which an unknown height is null. */
export function buildDrawingEntry(recordId: string, drawing: Drawing): ZipEntry {
  const text = JSON.stringify(drawing, (_key, value) =>
    value instanceof Float64Array ? Array.from(value) : value,
  );
  return { name: `drawings/${recordId}.json`, bytes: strToU8(text), isCompressed: true };
}

function buildPointsCsv({ sections, listRecords }: SiteContent, frameLabel: string): Uint8Array {
  const sectionNames = new Map<string | null, string>(sections.map(({ id, name }) => [id, toTextCell(name)]));
  const rows = listRecords('points').map(({ name, x, y, h, section_id }) => [
    toTextCell(name),
    ...[x, y, h].map((meters) => (meters === undefined ? '' : formatMeters(meters))),
    sectionNames.get(section_id),
  ]);
  return encodeSpreadsheetCsv([[frameLabel], ['点名', 'X', 'Y', 'H', '工区'], ...rows]);
}

/** Encodes one table at a time. */
export function* listRecordEntries(content: SiteContent): Generator<ZipEntry> {
  const { site, sections, members, messages, listRecords } = content;
  const isLocalFrame = listRecords('coordinate_settings').at(0)?.frame === 'local';
  const frameLabel = formatFrameLabel({ zone: site.plane_zone, isLocalFrame });
  yield buildJsonEntry('site.json', {
    format_version: FORMAT_VERSION,
    coordinate_system: frameLabel,
    site,
    sections,
    members: members.map(({ id, display_name }) => ({ id, display_name })),
  });
  yield { name: 'points.csv', bytes: buildPointsCsv(content, frameLabel), isCompressed: true };
  const tables = [null, sections[0].id].flatMap((section_id) =>
    listReplicatedTables({ site_id: site.id, section_id }),
  );
  for (const table of new Set(tables)) yield buildJsonEntry(`records/${table}.json`, listRecords(table));
  yield buildJsonEntry('records/messages.json', messages);
}

export function listMediaPaths({ listRecords, messages }: SiteContent): string[] {
  const records = [...listRecords('photos'), ...listRecords('splat_models'), ...listRecords('backgrounds')];
  const paths = [
    ...records.map(({ storage_path }) => storage_path),
    ...messages.map(({ attachment_path }) => attachment_path),
  ];
  return paths.filter((path) => path !== undefined);
}
