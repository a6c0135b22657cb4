import { deflateSync } from 'fflate';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { AppError } from '@/domain/AppError';
import { MAX_PARAMETER_FILE_BYTES, parseParameterFile } from '@/domain/geodesy/parameterFile';
import { buildChunkInserts } from '@/domain/records/chunks';
import { buildInsert } from '@/domain/records/recordChanges';
import { ORGANIZATION_SCOPE } from '@/domain/records/scopes';
import { MAX_NAME_LENGTH } from '@/types/primitives';
import { useSaveChanges } from '../records/useSaveChanges';
import { useNotifications } from '../useNotifications';
import { useServices } from '../useServices';

/** Returns a function that picks one of GSI's parameter files, validates it and shares it with the organization. */
export function useImportParameterFile(): () => Promise<void> {
  const { t } = useTranslation('coordinates');
  const { files } = useServices();
  const { showToast } = useNotifications();
  const saveChanges = useSaveChanges();

  return async () => {
    const [file] = await files.pickFiles();
    if (!file) return;
    if (file.sizeBytes > MAX_PARAMETER_FILE_BYTES) throw new AppError('coordinates:unknownParameterFile');
    const bytes = await file.readBytes();
    const { validFrom, validUntil } = parseParameterFile(bytes);
    const id = createUuid();
    const { chunkIds, changes } = buildChunkInserts(ORGANIZATION_SCOPE, id, deflateSync(bytes));
    const name = file.name.slice(0, MAX_NAME_LENGTH);
    const fields = { name, valid_from: validFrom, valid_until: validUntil, chunk_ids: chunkIds };
    await saveChanges([...changes, buildInsert('deformation_files', ORGANIZATION_SCOPE, fields, id)]);
    showToast(t('files.imported', { name }));
  };
}
