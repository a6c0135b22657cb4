import { type ReactElement, useState } from 'react';
import { FilePlacement } from '@/components/backgrounds/FilePlacement';
import { ImageChooser } from '@/components/backgrounds/ImageChooser';
import { KnownPointPlacement } from '@/components/backgrounds/KnownPointPlacement';
import type { ImageBackgroundType } from '@/domain/backgrounds/imageBackgrounds';
import { deriveRecordName } from '@/domain/text/fileNames';
import type { DecodedImage } from '@/types/filePageProtocol';

function AddBackground({ type }: { type: ImageBackgroundType }): ReactElement {
  const [image, setImage] = useState<DecodedImage>();
  const [name, setName] = useState('');
  const [usesKnownPoints, setUsesKnownPoints] = useState(type === 'basemap');

  function acceptImage(decodedImage: DecodedImage, fileName: string): void {
    setImage(decodedImage);
    setName(deriveRecordName(fileName));
  }

  if (!image) return <ImageChooser type={type} onDecoded={acceptImage} />;
  const draft = { type, image, name, setName, discardImage: () => setImage(undefined) };
  return usesKnownPoints ? (
    <KnownPointPlacement draft={draft} />
  ) : (
    <FilePlacement draft={draft} onUseKnownPoints={() => setUsesKnownPoints(true)} />
  );
}

export function AddOrthomosaicScreen(): ReactElement {
  return <AddBackground type="ortho" />;
}

export function AddSitePlanScreen(): ReactElement {
  return <AddBackground type="basemap" />;
}
