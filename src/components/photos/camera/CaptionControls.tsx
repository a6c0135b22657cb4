import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '@/hooks/records/useRecords';
import { PHOTO_VIEWS, type PhotoCaption } from '@/types/records/photo';
import type { RecordScope } from '@/types/records/table';
import { ChoiceChips, ListRow } from '../../ui';
import { CaptionDialog } from '../CaptionDialog';

interface CaptionControlsProps {
  caption: PhotoCaption;
  scope: RecordScope;
  onChange: (caption: PhotoCaption) => void;
}

/** The caption that the next photos get. */
export function CaptionControls({ caption, scope, onChange }: CaptionControlsProps): ReactElement {
  const { t } = useTranslation('photos');
  const [isEditing, setIsEditing] = useState(false);
  const point = useRecord('points', caption.point_id);
  const process = useRecord('processes', caption.process_id);
  const [title = t('caption.prompt'), ...details] = [point?.name, caption.title, process?.name].filter(
    Boolean,
  );
  return (
    <>
      <ListRow
        icon="edit-note"
        title={title}
        description={details.join(' / ')}
        onPress={() => setIsEditing(true)}
        indicator={point && null}
        actions={
          point && (
            <ChoiceChips
              isLabelHidden
              label={t('fields.view')}
              options={PHOTO_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={caption.view}
              onChange={(view) => onChange({ ...caption, view })}
            />
          )
        }
      />
      {isEditing && (
        <CaptionDialog
          caption={caption}
          scope={scope}
          onSubmit={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
