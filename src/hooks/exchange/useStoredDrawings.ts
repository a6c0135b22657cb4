import { useMemo } from 'react';
import type { Drawing } from '@/domain/cad/drawing';
import { unpackDrawing } from '@/domain/exchange/packedDrawing';
import { splitChunkIds } from '@/domain/exchange/undoImport';
import { getRecordScope } from '@/domain/records/recordChanges';
import { runTask } from '@/domain/task';
import { compareNames } from '@/domain/text/search';
import type { RecordScope } from '@/types/records/table';
import { useReadChunks } from '../records/useReadChunks';
import { useSiteRecords } from '../records/useRecords';

/** An imported drawing or a parcel background. Its content never changes. */
export interface StoredDrawing {
  id: string;
  name: string;
  scope: RecordScope;
  chunkIds: string[];
  isParcelMap: boolean;
}

type DrawingLoader = (stored: StoredDrawing) => Promise<Drawing>;

/** Those of the whole site, by name. */
export function useStoredDrawings(): StoredDrawing[] {
  const imports = useSiteRecords('imports');
  const backgrounds = useSiteRecords('backgrounds');
  return useMemo(
    () =>
      [...imports, ...backgrounds.filter(({ type }) => type === 'parcel')]
        .map((record) => ({
          id: record.id,
          scope: getRecordScope(record),
          ...('file_name' in record
            ? { name: record.file_name, chunkIds: splitChunkIds(record).drawingChunkIds, isParcelMap: false }
            : { name: record.name, chunkIds: record.chunk_ids ?? [], isParcelMap: true }),
        }))
        .filter(({ chunkIds }) => chunkIds.length > 0)
        .sort((left, right) => compareNames(left.name, right.name)),
    [imports, backgrounds],
  );
}

function createDrawingLoader(readChunks: ReturnType<typeof useReadChunks>): DrawingLoader {
  const drawingsById = new Map<string, Promise<Drawing>>();
  return ({ id, scope, chunkIds }) => {
    const drawing =
      drawingsById.get(id) ?? readChunks(scope, chunkIds).then((bytes) => runTask(unpackDrawing(bytes)));
    drawingsById.set(id, drawing);
    drawing.catch(() => drawingsById.delete(id));
    return drawing;
  };
}

/** The returned function unpacks each drawing once while the caller is mounted. */
export function useDrawingLoader(): DrawingLoader {
  const readChunks = useReadChunks();
  return useMemo(() => createDrawingLoader(readChunks), [readChunks]);
}
