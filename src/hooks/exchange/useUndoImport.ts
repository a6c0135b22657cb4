import { useTranslation } from 'react-i18next';
import {
  buildImportUndo,
  decodeReplacedPoints,
  type ImportUndo,
  splitChunkIds,
} from '@/domain/exchange/undoImport';
import { buildDelete, getRecordScope } from '@/domain/records/recordChanges';
import type { Background } from '@/types/records/background';
import type { CadImport } from '@/types/records/cadImport';
import type { RecordChange } from '@/types/records/tables';
import { useCanChange } from '../directory/useDirectory';
import { useReadChunks } from '../records/useReadChunks';
import { useRecordsGetter } from '../records/useRecords';
import { useSaveChanges } from '../records/useSaveChanges';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useNotifications } from '../useNotifications';

const UNDO_COUNTS = [
  'deletedPointCount',
  'deletedFeatureCount',
  'restoredPointCount',
  'keptPointCount',
] as const;

/** Says what undoing an import or a parcel background changes, asks, and saves it. */
export function useUndoImport(onUndone?: () => void): AsyncAction<[CadImport | Background]> {
  const { t } = useTranslation('cad');
  const { requestConfirmation, showToast } = useNotifications();
  const getRecords = useRecordsGetter();
  const readChunks = useReadChunks();
  const canChange = useCanChange();
  const saveChanges = useSaveChanges();

  async function confirmAndSave(
    name: string,
    message: string,
    buildChanges: () => RecordChange[],
  ): Promise<void> {
    const request = {
      title: t('undo.title', { name }),
      message,
      confirmLabel: t('undo.action'),
      isDestructive: true,
    };
    if (!(await requestConfirmation(request))) return;
    await saveChanges(buildChanges());
    showToast(t('undo.done'));
    onUndone?.();
  }

  return useAsyncAction(async (record) => {
    if (!('file_name' in record)) {
      return confirmAndSave(record.name, t('undo.backgroundMessage'), () => [
        buildDelete('backgrounds', record),
      ]);
    }
    const scope = getRecordScope(record);
    const { drawingChunkIds, undoChunkIds } = splitChunkIds(record);
    const replacedPoints = decodeReplacedPoints(await readChunks(scope, undoChunkIds));
    const buildUndo = (): ImportUndo => {
      const section = {
        points: getRecords('points', scope),
        features: getRecords('features', scope),
        coordinateSets: getRecords('coordinate_sets', scope),
      };
      return buildImportUndo(record, replacedPoints, section, canChange);
    };
    const undo = buildUndo();
    const lines = UNDO_COUNTS.filter((key) => undo[key] > 0).map((key) =>
      t(`undo.${key}`, { total: undo[key] }),
    );
    const hasLaterImport = getRecords('imports', scope).some(
      ({ imported_at }) => imported_at > record.imported_at,
    );
    if (hasLaterImport && undo.deletedPointCount + undo.deletedFeatureCount + drawingChunkIds.length > 0)
      lines.push(t('undo.sharedWithLater'));
    // Built again after the question, since records can arrive while it is open.
    await confirmAndSave(
      record.file_name,
      [t('undo.message'), ...lines].join('\n'),
      () => buildUndo().changes,
    );
  });
}
