import { deriveStatus } from '@/domain/progress/progressStatus';
import { getProgressCellId } from '@/domain/progress/progressSummary';
import { buildInsert } from '@/domain/records/recordChanges';
import type { RecordChange } from '@/types/records/tables';
import { DEMO_MEMBERS, DEMO_SITES, type DemoSave, type DemoSite, getDemoScope } from './demoSites';

interface DemoProcess {
  name: string;
  /** By section index. */
  percents?: Record<number, number>;
  /** Set for a process of one section. */
  sectionIndex?: number;
  /** By section index. */
  holdReasons?: Record<number, string>;
}

const PROCESSES: [DemoSite, DemoProcess[]][] = [
  [
    DEMO_SITES.boundary,
    [
      { name: '資料調査', percents: [100, 100] },
      { name: '現況測量', percents: [100, 60] },
      { name: '境界復元', percents: [40] },
      { name: '境界立会' },
      { name: '境界標設置' },
      { name: '分筆登記申請', sectionIndex: 0 },
      { name: '境界確定申請', sectionIndex: 1, percents: { 1: 100 } },
    ],
  ],
  [
    DEMO_SITES.development,
    [
      { name: '基準点測量', percents: [100, 100, 100] },
      { name: '起工測量', percents: [100, 50, 100] },
      { name: '丁張設置', percents: [75, 10] },
      {
        name: '切土・盛土',
        percents: { 0: 25, 2: 10 },
        holdReasons: { 2: '湧水のため中断。排水の手配待ち。' },
      },
      { name: '出来形測量' },
      { name: '確定測量' },
      {
        name: '擁壁の墨出し',
        sectionIndex: 1,
        percents: { 1: 0 },
        holdReasons: { 1: '設計変更の図面待ち。' },
      },
      { name: '放流管の布設', sectionIndex: 2 },
    ],
  ],
  [
    DEMO_SITES.waterworks,
    [
      { name: '試掘', percents: [100, 100] },
      { name: '中心線測量', percents: [100, 100] },
      { name: '管布設', percents: [100, 50] },
      { name: '出来形測量', percents: [75, 25] },
    ],
  ],
];

function buildProcessChanges(site: DemoSite, process: DemoProcess, order: number): RecordChange[] {
  const insert = buildInsert('processes', getDemoScope(site, process.sectionIndex), {
    name: process.name,
    order,
  });
  const cells = Object.entries(process.percents ?? {}).map(([key, percent]) => {
    const sectionIndex = Number(key);
    const note = process.holdReasons?.[sectionIndex] ?? '';
    const status = deriveStatus(note ? 'on_hold' : 'not_started', percent);
    const assignee_id = status === 'in_progress' ? DEMO_MEMBERS.editor.id : undefined;
    const cellId = getProgressCellId(site.sections[sectionIndex].id, insert.id);
    return buildInsert(
      'progress_cells',
      getDemoScope(site, sectionIndex),
      { process_id: insert.id, status, percent, note, assignee_id },
      cellId,
    );
  });
  return [insert, ...cells];
}

export function buildProgressDemo(): DemoSave[] {
  return PROCESSES.map(([site, processes]) => ({
    memberId: DEMO_MEMBERS.manager.id,
    changes: processes.flatMap((process, order) => buildProcessChanges(site, process, order)),
  }));
}
