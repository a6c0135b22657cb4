import { useTranslation } from 'react-i18next';
import { buildImport, type ImportResult } from '@/domain/exchange/buildImport';
import { fitName } from '@/domain/exchange/entityRecords';
import type { ImportPreview, ImportSettings } from '@/domain/exchange/importPreview';
import { runTask } from '@/domain/task';
import { formatFixed } from '@/domain/text/numbers';
import { useCanChange } from '../directory/useDirectory';
import { useReadChunks } from '../records/useReadChunks';
import { useRecordsGetter } from '../records/useRecords';
import { useSaveChanges } from '../records/useSaveChanges';
import { useOpenSite } from '../site/useOpenSite';
import { type CancellableAction, useCancellableAction } from '../useCancellableAction';
import { useNotifications } from '../useNotifications';
import type { ImportReview } from './useImportReview';
import { useStoredDrawings } from './useStoredDrawings';

export interface CompletedImport {
  fileName: string;
  settings: ImportSettings;
  preview: ImportPreview;
  result: ImportResult;
}

/** Asks about another zone and a remote position, then saves the previewed drawing in one save. */
export function useConfirmImport(
  fileName: string,
  { settings, preview, isCurrent, policy }: ImportReview,
  onComplete: (completed: CompletedImport) => void,
): CancellableAction<[]> {
  const { t } = useTranslation('cad');
  const { site, sectionScope } = useOpenSite();
  const { requestConfirmation } = useNotifications();
  const getRecords = useRecordsGetter();
  const canChange = useCanChange();
  const saveChanges = useSaveChanges();
  const storedDrawings = useStoredDrawings();
  const readChunks = useReadChunks();

  /** A drawing that is not on this device is left out, so that importing needs no connection. */
  async function readExistingDrawings(sectionId: string | null): Promise<Uint8Array[]> {
    const results = await Promise.allSettled(
      storedDrawings
        .filter(({ name, scope }) => name === fitName(fileName) && scope.section_id === sectionId)
        .map(({ scope, chunkIds }) => readChunks(scope, chunkIds)),
    );
    return results.filter((result) => result.status === 'fulfilled').map(({ value }) => value);
  }

  async function confirmZone(sourceZone: number = site.plane_zone): Promise<boolean> {
    if (sourceZone === site.plane_zone) return true;
    const zones = { sourceZone, zone: site.plane_zone };
    return requestConfirmation({
      title: t('zone.title', zones),
      message: t('zone.message', zones),
      confirmLabel: t('zone.confirm'),
    });
  }

  async function confirmDistance({ distanceWarning }: ImportPreview): Promise<boolean> {
    if (!distanceWarning) return true;
    const distance = formatFixed(distanceWarning.distanceMeters / 1000, 1);
    const message = t(`distance.${distanceWarning.reason}`, { distance });
    return requestConfirmation({ title: t('distance.title'), message, confirmLabel: t('distance.confirm') });
  }

  return useCancellableAction(async (options) => {
    if (!settings || !preview || !isCurrent) return;
    if (!(await confirmZone(settings.placement.sourceZone)) || !(await confirmDistance(preview))) return;
    const { destination } = settings;
    const existingDrawings = await readExistingDrawings(
      destination === 'parcelBackground' ? null : sectionScope.section_id,
    );
    const rules = {
      existingPoints: getRecords('points', sectionScope),
      existingFeatures: getRecords('features', sectionScope),
      existingDrawings,
      policy,
      canChange,
    };
    const result = await runTask(
      buildImport({ ...preview, ...rules, fileName, destination, sectionScope, now: Date.now() }),
      options,
    );
    if (result.changes.length > 0) await saveChanges(result.changes);
    onComplete({ fileName, settings, preview, result });
  });
}
