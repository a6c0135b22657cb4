import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { diffCaptions, getSharedCaption } from '@/domain/photos/photoCaptions';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import type { Photo, PhotoCaption } from '@/types/records/photo';
import { CaptionDialog } from './CaptionDialog';
import { ToolbarAction } from './ToolbarAction';

/** Sets the fields that the user changes on each of `photos`. */
export function EditCaptionButton({
  photos,
  isDisabled,
}: {
  photos: Photo[];
  isDisabled?: boolean;
}): ReactElement {
  const { t } = useTranslation('photos');
  const { siteScope } = useOpenSite();
  const saveChanges = useSaveChanges();
  const [initialCaption, setInitialCaption] = useState<PhotoCaption>();
  const isOneSection = new Set(photos.map(({ section_id }) => section_id)).size === 1;
  return (
    <>
      <ToolbarAction
        icon="edit"
        label={t('caption.edit')}
        isDisabled={isDisabled}
        onPress={() => setInitialCaption(getSharedCaption(photos))}
      />
      {initialCaption && (
        <CaptionDialog
          caption={initialCaption}
          scope={isOneSection ? photos[0] : siteScope}
          photoCount={photos.length}
          onSubmit={(caption) =>
            saveChanges(
              photos.map((photo) => buildUpdate('photos', photo, diffCaptions(initialCaption, caption))),
            )
          }
          onClose={() => setInitialCaption(undefined)}
        />
      )}
    </>
  );
}
