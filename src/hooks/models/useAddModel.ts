import { v4 as createUuid } from 'uuid';
import { assertFileSize } from '@/domain/media/fileLimits';
import { getSplatFormat, validateSplatFile } from '@/domain/models/splatFile';
import { buildInsert } from '@/domain/records/recordChanges';
import { deriveRecordName } from '@/domain/text/fileNames';
import { useMediaLibrary, useStoragePathBuilder } from '../media/useMediaLibrary';
import { useSaveChanges } from '../records/useSaveChanges';
import { useOpenSite } from '../site/useOpenSite';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

/** Lets the user pick a file, and queues it as a model of the selected section. */
export function useAddModel(onAdded: (modelId: string) => void): AsyncAction<[]> {
  const { files } = useServices();
  const { sectionScope: scope } = useOpenSite();
  const library = useMediaLibrary();
  const buildPath = useStoragePathBuilder();
  const saveChanges = useSaveChanges();
  return useAsyncAction(async () => {
    const [file] = await files.pickFiles();
    if (!file) return;
    const format = getSplatFormat(file.name);
    assertFileSize('splat_models', file.sizeBytes);
    const bytes = await file.readBytes();
    validateSplatFile(format, bytes);
    const recordId = createUuid();
    const path = buildPath({ scope, kind: 'splat_models', recordId, fileName: `model.${format}` });
    const fields = { name: deriveRecordName(file.name), storage_path: path, size_bytes: bytes.length };
    await library.saveWithFiles([{ path, bytes }], fields.name, () =>
      saveChanges([buildInsert('splat_models', scope, fields, recordId)]),
    );
    onAdded(recordId);
  });
}
