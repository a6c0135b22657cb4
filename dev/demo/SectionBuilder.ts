import { RADIANS_PER_DEGREE } from '@/domain/geometry/plane';
import { buildManualPointFields } from '@/domain/measurement/manualPoint';
import { buildInsert } from '@/domain/records/recordChanges';
import { roundToMillimeter } from '@/domain/text/numbers';
import { buildHeightControl, hasMeasuredHeight, planCorrection } from '@/domain/tin/heightCorrection';
import type { FeatureFields } from '@/types/records/feature';
import type { PointKind, SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import { buildEnvelope, buildObservedPoint, FIELDWORK_START } from './demoPoints';
import { DEMO_MEMBERS, type DemoSave, type DemoSite, getDemoScope } from './demoSites';

/** Metres from the site's origin: along the axis of the works, to the right of it, and up. */
export type AxisOffset = [along: number, right: number, up: number];

const MINUTES_PER_POINT = 4;

export function locateAxisOffset(
  { origin }: DemoSite,
  bearing: number,
  [along, right, up]: AxisOffset,
): DemoSite['origin'] {
  const angle = bearing * RADIANS_PER_DEGREE;
  return {
    x: roundToMillimeter(origin.x + along * Math.cos(angle) - right * Math.sin(angle)),
    y: roundToMillimeter(origin.y + along * Math.sin(angle) + right * Math.cos(angle)),
    h: roundToMillimeter(origin.h + up),
  };
}

/** Collects the records of one demo section, laid out along an axis with a bearing in degrees. */
export class SectionBuilder {
  private readonly scope: RecordScope;
  private readonly points: SurveyPoint[] = [];
  private readonly changes: RecordChange[] = [];

  constructor(
    private readonly site: DemoSite,
    sectionIndex: number,
    private readonly bearing: number,
  ) {
    this.scope = getDemoScope(site, sectionIndex);
  }

  /** Boundary points come from the design; the others are measured. */
  addPoint(name: string, offset: AxisOffset, kind: PointKind = 'measured'): SurveyPoint {
    const position = { name, ...locateAxisOffset(this.site, this.bearing, offset) };
    const index = this.points.length;
    const fields =
      kind === 'boundary'
        ? buildManualPointFields(position, kind, FIELDWORK_START)
        : buildObservedPoint(this.site, position, index * MINUTES_PER_POINT);
    this.points.push({
      ...fields,
      kind,
      ...buildEnvelope(`${this.scope.section_id}-point-${index}`, this.scope),
    });
    return this.points[index];
  }

  addFeature(fields: Omit<FeatureFields, 'vertex_ids'>, vertices: SurveyPoint[]): void {
    this.changes.push(
      buildInsert('features', this.scope, { ...fields, vertex_ids: vertices.map(({ id }) => id) }),
    );
  }

  /** Corrects the points added so far. `offsets` has the known minus the measured height of each control point. */
  applyCorrection(name: string, controlPoints: SurveyPoint[], offsets: number[]): void {
    const control_points = controlPoints
      .filter(hasMeasuredHeight)
      .map((point, index) => buildHeightControl(point, point.h + offsets[index]));
    const change = buildInsert('tin_corrections', this.scope, { name, control_points });
    this.changes.push(change);
    for (const { point, patch } of planCorrection(change.id, control_points, this.points))
      Object.assign(point, patch);
  }

  buildSave(): DemoSave {
    const pointInserts = this.points.map((point) => buildInsert('points', this.scope, point, point.id));
    return { memberId: DEMO_MEMBERS.editor.id, changes: [...pointInserts, ...this.changes] };
  }
}
