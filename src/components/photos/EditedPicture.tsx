import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/domain/media/imageGeometry';
import { FULL_CROP, rotateSize } from '@/domain/photos/photoEdits';
import type { PhotoEdits } from '@/types/records/photo';

interface EditedPictureProps extends PropsWithChildren {
  edits: PhotoEdits;
  /** Of the result, in its proportions. */
  size: Size;
}

/** Crops and rotates its children, which fill the area of the unedited picture. */
export function EditedPicture({
  edits: { rotation, crop = FULL_CROP },
  size,
  children,
}: EditedPictureProps): ReactElement {
  const cropSize = rotateSize(size, rotation);
  const cropOrigin = { left: (size.width - cropSize.width) / 2, top: (size.height - cropSize.height) / 2 };
  const width = cropSize.width / crop.width;
  const height = cropSize.height / crop.height;
  return (
    <View style={size}>
      <View style={[styles.layer, cropSize, cropOrigin, { transform: [{ rotate: `${rotation}deg` }] }]}>
        <View style={[styles.layer, { width, height, left: -crop.left * width, top: -crop.top * height }]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', overflow: 'hidden' } });
