import type { Surroundings } from '@/domain/photos/locationSketch';
import type { PhotoVariant } from '@/domain/photos/photoDescription';
import { hasEdits } from '@/domain/photos/photoEdits';
import { renderPhotoLedger } from '@/domain/photos/photoLedger';
import { sortOldestFirst } from '@/domain/photos/photoList';
import { streamZip } from '@/domain/zip/streamZip';
import {
  exportPhoto,
  getPhotoFileName,
  readLedgerEntries,
  readPhotoEntries,
} from '@/services/photos/photoExport';
import type { BatchReport, FileFailure } from '@/services/photos/storePhotos';
import type { Photo } from '@/types/records/photo';
import { useMediaLibrary } from '../media/useMediaLibrary';
import { useRecordLookup, useSiteRecords } from '../records/useRecords';
import { useReportContext } from '../sheets/useReportContext';
import { useCoordinateSystem } from '../site/useCoordinateSystem';
import { type CancellableAction, useCancellableAction } from '../useCancellableAction';
import { useServices } from '../useServices';
import { usePhotoDescriber } from './usePhotoDescriber';

/** `jpeg` is for a single photo. */
type ExportFormat = 'jpeg' | 'zip' | 'ledger';

function useSurroundingsGetter(): () => Surroundings {
  const points = useSiteRecords('points');
  const features = useSiteRecords('features');
  const findPoint = useRecordLookup('points');
  return () => ({
    points,
    polylines: features
      .filter(({ type }) => type !== 'tin')
      .map(({ type, vertex_ids }) =>
        (type === 'polygon' ? [...vertex_ids, vertex_ids[0]] : vertex_ids).flatMap(
          (id) => findPoint(id) ?? [],
        ),
      ),
  });
}

export function useExportPhotos(
  photos: readonly Photo[],
  variant: PhotoVariant,
  onComplete: (report: BatchReport) => void,
): CancellableAction<[format: ExportFormat]> {
  const { files, images } = useServices();
  const library = useMediaLibrary();
  const describePhoto = usePhotoDescriber();
  const system = useCoordinateSystem();
  const getSurroundings = useSurroundingsGetter();
  const context = { ...useReportContext(), sectionName: undefined };

  return useCancellableAction(async (taskOptions, format: ExportFormat) => {
    const descriptions = sortOldestFirst(photos).map(describePhoto);
    const failures: FileFailure[] = [];
    const options = {
      ...taskOptions,
      library,
      images,
      variant,
      onFailure: (failure: FileFailure) => failures.push(failure),
    };
    if (format === 'jpeg') {
      const content = await exportPhoto(photos[0], options);
      const name = getPhotoFileName(descriptions[0]).replace(
        /\.jpg$/,
        variant === 'edited' && hasEdits(photos[0]) ? '_編集済み$&' : '$&',
      );
      await files.shareFile({ name, mimeType: 'image/jpeg', content });
    } else if (format === 'zip') {
      const name = `写真_${context.siteName}_${variant === 'original' ? '原本' : '編集済み'}.zip`;
      const content = streamZip(readPhotoEntries(descriptions, system, options));
      await files.shareFile({ name, mimeType: 'application/zip', content });
    } else {
      const entries = await readLedgerEntries(descriptions, options);
      const ledgerOptions = { variant, context, surroundings: getSurroundings() };
      await files.printDocument({
        title: `写真台帳_${context.siteName}`,
        renderVolumes: (maxBytes) => renderPhotoLedger(entries, ledgerOptions, maxBytes),
      });
    }
    onComplete({ successCount: photos.length - failures.length, failures });
  });
}
