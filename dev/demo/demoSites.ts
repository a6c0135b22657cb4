import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';

// All organizations, people, lots and coordinates of the demo are fictional.
export const DEMO_ORGANIZATION = { id: 'demo', name: 'あおば測量・登記事務所' };

export const DEMO_MEMBERS = {
  admin: { id: 'demo-admin', display_name: '青葉 誠', email: 'admin@example.com', is_admin: true },
  manager: { id: 'demo-manager', display_name: '佐藤 美咲', email: 'manager@example.com' },
  editor: { id: 'demo-editor', display_name: '高橋 健太', email: 'editor@example.com' },
  viewer: { id: 'demo-viewer', display_name: '田中 陽子', email: 'viewer@example.com' },
};

/** `origin` is the middle of the site, in its zone, with the height of the ground. */
export const DEMO_SITES = {
  boundary: {
    id: 'demo-tsukuba',
    name: 'つくば市春日 境界復元・分筆',
    plane_zone: 9,
    origin: { x: 10_250, y: 24_180, h: 24.6 },
    sections: [
      { id: 'demo-tsukuba-lot', name: '12番3 宅地' },
      { id: 'demo-tsukuba-road', name: '市道 官民境界' },
    ],
  },
  development: {
    id: 'demo-nagareyama',
    name: '流山市 宅地造成工事',
    plane_zone: 9,
    origin: { x: -13_400, y: 7_650, h: 17.2 },
    sections: [
      { id: 'demo-nagareyama-1', name: '第1工区' },
      { id: 'demo-nagareyama-2', name: '第2工区' },
      { id: 'demo-nagareyama-pond', name: '調整池' },
    ],
  },
  waterworks: {
    id: 'demo-okazaki',
    name: '岡崎市 配水管布設替工事',
    plane_zone: 7,
    origin: { x: -115_300, y: 1_450, h: 38.4 },
    sections: [
      { id: 'demo-okazaki-north', name: '北工区' },
      { id: 'demo-okazaki-south', name: '南工区' },
    ],
  },
};

export type DemoSite = (typeof DEMO_SITES)[keyof typeof DEMO_SITES];

/** Changes that one member saves. */
export interface DemoSave {
  memberId: string;
  changes: RecordChange[];
}

/** The scope of the section at `sectionIndex`, or of the site itself without one. */
export function getDemoScope(site: DemoSite, sectionIndex?: number): RecordScope {
  return { site_id: site.id, section_id: sectionIndex === undefined ? null : site.sections[sectionIndex].id };
}
