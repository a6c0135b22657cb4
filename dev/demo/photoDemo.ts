import { projectToGeographic } from '@/domain/geodesy/planeProjection';
import type { ShutterReading } from '@/domain/photos/photoSource';
import { roundReducedPosition } from '@/domain/measurement/reduction';
import { PHOTO_VIEWS, type PhotoView } from '@/types/records/photo';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import type { RecordChange } from '@/types/records/tables';
import { seedPhoto } from '../media/seedPhoto';
import { DEMO_MEMBERS, DEMO_ORGANIZATION, DEMO_SITES, type DemoSave, type DemoSite } from './demoSites';

const MINUTE_MS = 60_000;
const CAMERA_DISTANCE_METERS: Record<PhotoView, number> = { close: 0, wide: 4 };

interface PhotoSeries {
  site: DemoSite;
  title: string;
  processName: string;
  daysAgo: number;
  /** The first three matches are photographed. */
  isSubject: (point: SurveyPointFields) => boolean;
}

const SERIES: PhotoSeries[] = [
  {
    site: DEMO_SITES.boundary,
    title: '既設境界標',
    processName: '現況測量',
    daysAgo: 1,
    isSubject: ({ name }) => /^K[246]$/.test(name),
  },
  {
    site: DEMO_SITES.boundary,
    title: '官民境界標の調査',
    processName: '資料調査',
    daysAgo: 7,
    isSubject: ({ name }) => /^R[15]$/.test(name),
  },
  {
    site: DEMO_SITES.development,
    title: '工事基準点',
    processName: '基準点測量',
    daysAgo: 7,
    isSubject: ({ kind }) => kind === 'control',
  },
];

/** The camera looks at the point from the site's centre. */
function buildReading(
  { origin, plane_zone: zone }: DemoSite,
  point: SurveyPointFields,
  view: PhotoView,
  takenAt: number,
): ShutterReading {
  const direction = Math.atan2(point.y - origin.y, point.x - origin.x);
  const distance = CAMERA_DISTANCE_METERS[view];
  const { x, y, h } = roundReducedPosition({
    x: point.x - distance * Math.cos(direction),
    y: point.y - distance * Math.sin(direction),
    h: point.h,
  });
  return {
    takenAt,
    heading: view === 'wide' ? Math.round((direction * 180) / Math.PI + 360) % 360 : undefined,
    plane: { x, y, h, zone, frame: 'jgd' },
    solution: {
      source: 'receiver',
      status: 'fix',
      timestamp: takenAt,
      position: projectToGeographic(zone, { x, y }),
      accuracy: { sigmaH: 0.009, sigmaV: 0.015, basis: 'gst' },
    },
  };
}

/** Stores a close and a wide view of some of the points in `saves`, and returns their records. */
export async function seedDemoPhotoFiles(saves: DemoSave[]): Promise<DemoSave[]> {
  const memberId = DEMO_MEMBERS.editor.id;
  const changes: RecordChange[] = [];
  for (const { site, title, processName, daysAgo, isSubject } of SERIES) {
    const inserts = saves
      .flatMap((save) => save.changes)
      .flatMap((change) => (change.op === 'insert' && change.scope.site_id === site.id ? change : []));
    const process = inserts.find(
      (insert) => insert.table === 'processes' && insert.fields.name === processName,
    );
    const points = inserts.flatMap((insert) =>
      insert.table === 'points' && isSubject(insert.fields) ? insert : [],
    );
    for (const { id, scope, fields: point } of points.slice(0, 3)) {
      for (const view of PHOTO_VIEWS) {
        // From 10:00 in Japan.
        const takenAt =
          new Date().setUTCHours(1 - 24 * daysAgo, 0, 0, 0) + Math.round(changes.length * 6.7 * MINUTE_MS);
        changes.push(
          await seedPhoto({
            orgId: DEMO_ORGANIZATION.id,
            uploaderId: memberId,
            scope,
            scene: { view, seed: changes.length + (changes.length >> 1), markerType: point.marker_type },
            reading: buildReading(site, point, view, takenAt),
            fields: { title, process_id: process?.id, point_id: id, view },
          }),
        );
      }
    }
  }
  return [{ memberId, changes }];
}
