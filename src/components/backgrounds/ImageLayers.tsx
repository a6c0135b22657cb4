import { Fragment, type ReactElement, useMemo } from 'react';
import {
  getBackgroundLayerId,
  type ImageBackground,
  listImageBackgrounds,
} from '@/domain/backgrounds/imageBackgrounds';
import type { MapLayerContent } from '@/domain/map/layerContent';
import { getContentType } from '@/domain/media/storagePath';
import { useMediaBytes } from '@/hooks/media/useMediaBytes';
import { useSiteRecords } from '@/hooks/records/useRecords';
import { MapLayer } from '../map/MapLayer';

const NO_BYTES = new Uint8Array();

function ImageLayer({ background }: { background: ImageBackground }): ReactElement {
  const { name, storage_path: path, corners } = background;
  const { bytes: imageBytes = NO_BYTES } = useMediaBytes(path);
  const content = useMemo<MapLayerContent>(
    () => ({ kind: 'raster', imageBytes, mimeType: getContentType(path), corners }),
    [imageBytes, path, corners],
  );
  return (
    <MapLayer
      id={getBackgroundLayerId(background)}
      content={content}
      panelEntry={{ label: name, hasOpacity: true }}
    />
  );
}

/** The site's orthomosaics and site plans. */
export function ImageLayers(): ReactElement {
  const backgrounds = listImageBackgrounds(useSiteRecords('backgrounds'));
  // The map stacks layers in the order in which they mount, so all mount together, before their files have loaded.
  return (
    <Fragment key={backgrounds.map(({ id }) => id).join()}>
      {backgrounds.map((background) => (
        <ImageLayer key={background.id} background={background} />
      ))}
    </Fragment>
  );
}
