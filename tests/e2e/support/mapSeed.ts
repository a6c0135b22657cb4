import type { Drawing } from '@/domain/cad/drawing';
import { packDrawing } from '@/domain/exchange/packedDrawing';
import { buildManualPointFields } from '@/domain/measurement/manualPoint';
import { buildChunkInserts } from '@/domain/records/chunks';
import { buildInsert } from '@/domain/records/recordChanges';
import { getScopePath } from '@/domain/records/scopes';
import { runTaskSync } from '@/domain/task';
import type { FeatureFields } from '@/types/records/feature';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import type { TestOrganization } from './testOrganization';

type SeedPoint = Pick<SurveyPointFields, 'x' | 'y'> & Partial<SurveyPointFields>;

/** Saves the editor's points and features in the first section. A point's id is its name. */
export function seedMap(
  organization: TestOrganization,
  pointsByName: Record<string, SeedPoint>,
  features: Omit<FeatureFields, 'layer'>[] = [],
) {
  const { sectionScope } = organization;
  return organization.seedRecords('editor', [
    ...Object.entries(pointsByName).map(([name, point]) =>
      buildInsert(
        'points',
        sectionScope,
        { ...buildManualPointFields({ name, ...point }, 'boundary', Date.now()), ...point },
        name,
      ),
    ),
    ...features.map((feature) => buildInsert('features', sectionScope, { layer: '', ...feature })),
  ]);
}

/** Saves `drawing` as the import `plan.dxf`. */
export function seedDrawing({ sectionScope, seedRecords }: TestOrganization, drawing: Drawing) {
  const { chunkIds, changes } = buildChunkInserts(sectionScope, 'plan', runTaskSync(packDrawing(drawing)));
  const fields = { file_name: 'plan.dxf', imported_at: Date.now(), chunk_ids: chunkIds };
  return seedRecords('editor', [...changes, buildInsert('imports', sectionScope, fields, 'plan')]);
}

/** The first section's features on the server, by name. */
export async function readStoredFeatures({ id, sectionScope }: TestOrganization) {
  const { docs } = await firestore
    .collection(`${getScopePath(id, sectionScope)}/features`)
    .orderBy('name')
    .get();
  return docs.map((document) => document.data());
}
