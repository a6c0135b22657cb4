import { useState } from 'react';
import { buildCapturedPhoto, type PhotoSource } from '@/domain/photos/photoSource';
import type { Shutter } from '@/services/camera/CameraDevice';
import { storePhoto } from '@/services/photos/storePhotos';
import type { PhotoCaption } from '@/types/records/photo';
import type { RecordScope } from '@/types/records/table';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { usePhotoDestination } from './usePhotoDestination';
import { useShutterReader } from './useShutterReader';

interface PhotoCapture extends AsyncAction<[shutter: Shutter | null]> {
  /** Of the photos taken since the screen opened, oldest first. */
  photoIds: string[];
}

/** After a failed save the picture is kept, and the next run saves it instead of taking another. */
export function useCapturePhoto(scope: RecordScope, caption: PhotoCaption): PhotoCapture {
  const destination = usePhotoDestination(scope);
  const readSensors = useShutterReader();
  const [unsavedSource, setUnsavedSource] = useState<PhotoSource>();
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const action = useAsyncAction(async (shutter: Shutter | null) => {
    const reading = readSensors();
    const source = unsavedSource ?? (shutter && buildCapturedPhoto(await shutter.takePicture(), reading));
    if (!source) return;
    setUnsavedSource(source);
    const photoId = await storePhoto(source, caption, destination);
    setUnsavedSource(undefined);
    setPhotoIds((ids) => [...ids, photoId]);
  });
  useDiscardGuard(unsavedSource !== undefined && !action.isBusy);
  return { ...action, photoIds };
}
