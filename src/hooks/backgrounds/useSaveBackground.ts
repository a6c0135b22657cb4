import { toByteArray } from 'base64-js';
import { v4 as createUuid } from 'uuid';
import type { ImageBackgroundType } from '@/domain/backgrounds/imageBackgrounds';
import { computeBounds } from '@/domain/geometry/plane';
import { buildInsert } from '@/domain/records/recordChanges';
import type { RasterCorners } from '@/types/mapContent';
import type { BackgroundFields } from '@/types/records/background';
import { useMediaLibrary, useStoragePathBuilder } from '../media/useMediaLibrary';
import { useSaveChanges } from '../records/useSaveChanges';
import { useOpenSite } from '../site/useOpenSite';

interface NewBackground {
  name: string;
  type: ImageBackgroundType;
  corners: RasterCorners;
  dataUri: string;
}

export function useSaveBackground(): (background: NewBackground) => Promise<BackgroundFields> {
  const { siteScope: scope } = useOpenSite();
  const library = useMediaLibrary();
  const buildPath = useStoragePathBuilder();
  const saveChanges = useSaveChanges();
  return async ({ dataUri, ...background }) => {
    const extension = dataUri.slice('data:image/'.length, dataUri.indexOf(';')).replace('jpeg', 'jpg');
    const bytes = toByteArray(dataUri.slice(dataUri.indexOf(',') + 1));
    const recordId = createUuid();
    const path = buildPath({ scope, kind: 'backgrounds', recordId, fileName: `image.${extension}` });
    const fields = { ...background, storage_path: path, bounds: computeBounds(background.corners)! };
    await library.saveWithFiles([{ path, bytes }], fields.name, () =>
      saveChanges([buildInsert('backgrounds', scope, fields, recordId)]),
    );
    return fields;
  };
}
