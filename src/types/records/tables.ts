import type { z } from 'zod';
import { backgroundTable } from './background';
import { cadImportTable } from './cadImport';
import { chunkTable } from './chunk';
import { coordinateSetTable } from './coordinateSet';
import { coordinateSettingsTable } from './coordinateSettings';
import { deformationFileTable } from './deformationFile';
import { featureTable } from './feature';
import { photoTable } from './photo';
import { progressCellTable } from './progressCell';
import { restorationJobTable } from './restorationJob';
import { splatModelTable } from './splatModel';
import { surveyPointTable } from './surveyPoint';
import { tinCorrectionTable } from './tinCorrection';
import { workProcessTable } from './workProcess';
import type { RecordEnvelope, RecordScope } from './table';

/** Every collection that is written through changesets, by its Firestore name. */
export const TABLES = {
  points: surveyPointTable,
  features: featureTable,
  coordinate_sets: coordinateSetTable,
  restoration_jobs: restorationJobTable,
  coordinate_settings: coordinateSettingsTable,
  deformation_files: deformationFileTable,
  chunks: chunkTable,
  imports: cadImportTable,
  tin_corrections: tinCorrectionTable,
  photos: photoTable,
  processes: workProcessTable,
  progress_cells: progressCellTable,
  backgrounds: backgroundTable,
  splat_models: splatModelTable,
} as const;

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export type RecordFields<Table extends TableName> = z.infer<(typeof TABLES)[Table]['fields']>;
export type StoredRecord<Table extends TableName = TableName> = RecordFields<Table> & RecordEnvelope;

/** One edit as a screen submits it. An update carries all fields of the record. */
export type RecordChange<Tables extends TableName = TableName> = {
  [Table in Tables]: { table: Table; id: string; scope: RecordScope } & (
    { op: 'insert' | 'update'; fields: RecordFields<Table> } | { op: 'delete' }
  );
}[Tables];
