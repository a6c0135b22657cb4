import { inflateSync } from 'fflate';
import { AppError } from '@/domain/AppError';
import type { DeformationGrid } from '@/domain/geodesy/deformationGrid';
import { parseParameterFile } from '@/domain/geodesy/parameterFile';
import type { NamedParameterFile } from '@/domain/measurement/reduction';
import type { DeformationFile } from '@/types/records/deformationFile';
import { createObservable } from '../observable';

/** The grid is parsed on first use: most files are for other years, and most sources need none. */
function openParameterFile(record: DeformationFile, compressedBytes: Uint8Array): NamedParameterFile {
  let grid: DeformationGrid | undefined;
  return {
    name: record.name,
    validFrom: record.valid_from,
    validUntil: record.valid_until,
    get grid() {
      try {
        return (grid ??= parseParameterFile(inflateSync(compressedBytes)).grid);
      } catch (cause) {
        throw new AppError('coordinates:unknownParameterFile', {}, { cause });
      }
    },
  };
}

/** The organization's parameter files whose content is in memory. A file never changes under its record id. */
export class ParameterFileCache {
  readonly filesById = createObservable<ReadonlyMap<string, NamedParameterFile>>(new Map());

  async loadFile(record: DeformationFile, readBytes: () => Promise<Uint8Array>): Promise<void> {
    if (this.filesById.getValue().has(record.id)) return;
    const file = openParameterFile(record, await readBytes());
    this.filesById.setValue(new Map(this.filesById.getValue()).set(record.id, file));
  }
}

/** The most recent period comes first; within a period, the latest import, since GSI revises its files. */
export function sortByPreference(records: readonly DeformationFile[]): DeformationFile[] {
  return [...records].sort(
    (left, right) => right.valid_from - left.valid_from || right.updated_at - left.updated_at,
  );
}

export function listParameterFiles(
  records: readonly DeformationFile[],
  filesById: ReadonlyMap<string, NamedParameterFile>,
): NamedParameterFile[] {
  return sortByPreference(records).flatMap(({ id }) => filesById.get(id) ?? []);
}
