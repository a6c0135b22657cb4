import { useCallback, useMemo } from 'react';
import { isShiftOutdated } from '@/domain/measurement/knownPointShift';
import { DEFAULT_COORDINATE_SETTINGS, type ReductionContext } from '@/domain/measurement/reduction';
import { ORGANIZATION_SCOPE } from '@/domain/records/scopes';
import { listParameterFiles } from '@/services/measurement/ParameterFileCache';
import { useReadChunks } from '../records/useReadChunks';
import { useRecord, useRecords } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { useObservable } from '../useObservable';
import { useServices } from '../useServices';

/** The open site's context, with the grids that have loaded so far. */
export function useReductionContext(): ReductionContext {
  const {
    geoid: { model },
    parameterFiles: { filesById },
  } = useServices();
  const { id: siteId, plane_zone: planeZone } = useOpenSite().site;
  const settings = useRecord('coordinate_settings', siteId) ?? DEFAULT_COORDINATE_SETTINGS;
  const shift = settings.known_point_shift;
  const hasOutdatedShift = isShiftOutdated(shift, useRecord('points', shift?.measurement?.point_id));
  const records = useRecords('deformation_files', ORGANIZATION_SCOPE);
  const geoid = useObservable(model);
  const loadedFiles = useObservable(filesById);
  return useMemo(
    () => ({
      planeZone,
      settings,
      geoid,
      parameterFiles: listParameterFiles(records, loadedFiles),
      hasOutdatedShift,
    }),
    [planeZone, settings, geoid, records, loadedFiles, hasOutdatedShift],
  );
}

/** The returned function omits a file whose content has not reached this device; the coordinate screen marks it. */
export function useParameterFileLoader(): () => Promise<ReductionContext['parameterFiles']> {
  const { parameterFiles } = useServices();
  const records = useRecords('deformation_files', ORGANIZATION_SCOPE);
  const readChunks = useReadChunks();
  return useCallback(async () => {
    await Promise.allSettled(
      records.map((record) =>
        parameterFiles.loadFile(record, () => readChunks(ORGANIZATION_SCOPE, record.chunk_ids)),
      ),
    );
    return listParameterFiles(records, parameterFiles.filesById.getValue());
  }, [parameterFiles, records, readChunks]);
}
