import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isClosingVertex, pickVertex, removeSelectedVertex, undoEdit } from '@/domain/features/draftEditing';
import { snapToDrawingVertex } from '@/domain/features/draftPoints';
import { useDraftEditor } from '@/hooks/features/useDraftEditor';
import type { DrawingToolId } from '@/hooks/features/useFeatureDraft';
import { useSaveFeature } from '@/hooks/features/useSaveFeature';
import { useMapPress } from '@/hooks/map/useMapPress';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { DraftVertex } from '@/types/featureDraft';
import { FeatureDialog } from '../features/FeatureDialog';
import { MapToolRail } from '../map/MapToolRail';
import { IconButton } from '../ui';
import { DraftLayers } from './DraftLayers';
import { DraftPanel } from './DraftPanel';
import { MeasureVertexButton } from './MeasureVertexButton';

/** Draws a line, polygon or pipe, or edits the vertices of one. */
export function DrawingTool({ toolId }: { toolId: DrawingToolId }): ReactElement {
  const { t } = useTranslation('drawing');
  const editor = useDraftEditor(toolId);
  const { draft, setDraft, editedFeature, validationError, saveDraft, cancelDraft } = editor;
  const { getDefaultAttributes } = useSaveFeature();
  const { clearSelection } = useMapSelection();
  const sectionPoints = useSectionRecords('points');
  const saving = useAsyncAction(saveDraft);
  const [isPipeDialogOpen, setIsPipeDialogOpen] = useState(false);
  const [hasMissed, setHasMissed] = useState(false);
  useEffect(clearSelection, [clearSelection]);

  function finishDraft(): void {
    if (validationError) return;
    if (draft.type === 'pipe' && !editedFeature) setIsPipeDialogOpen(true);
    else void saving.run();
  }

  function addVertex(vertex: DraftVertex): void {
    setHasMissed(false);
    if (draft.type === 'polygon' && isClosingVertex(draft, vertex)) finishDraft();
    else setDraft(pickVertex(draft, vertex));
  }

  // A press on empty map is accurate to a pixel only, so it never becomes a vertex.
  useMapPress(({ pointId, drawingVertex }) => {
    if (pointId !== undefined) addVertex({ id: pointId });
    else if (drawingVertex)
      addVertex(
        snapToDrawingVertex(
          draft,
          drawingVertex,
          sectionPoints.map(({ name }) => name),
        ),
      );
    else setHasMissed(true);
  });

  const undoLastEdit = (): void => setDraft(undoEdit(draft));
  const removeVertex = (): void => setDraft(removeSelectedVertex(draft));
  useMapShortcuts({
    Enter: finishDraft,
    Escape: cancelDraft,
    'Ctrl+Z': undoLastEdit,
    Delete: removeVertex,
    Backspace: removeVertex,
  });

  return (
    <>
      <DraftLayers draft={draft} points={editor.points} />
      <MapToolRail>
        <MeasureVertexButton onMeasured={(id) => addVertex({ id })} />
        <IconButton
          isFloating
          icon="check"
          color="success"
          label={t('finish')}
          isDisabled={validationError !== undefined || saving.isBusy}
          onPress={finishDraft}
        />
        <IconButton
          isFloating
          icon="undo"
          color="warning"
          label={t('undo')}
          isDisabled={draft.edits.length === 0}
          onPress={undoLastEdit}
        />
        <IconButton isFloating icon="close" color="danger" label={t('cancel')} onPress={cancelDraft} />
      </MapToolRail>
      <DraftPanel
        editor={editor}
        hasMissed={hasMissed}
        saveError={saving.error}
        onPickPoint={(id) => addVertex({ id })}
      />
      {isPipeDialogOpen && (
        <FeatureDialog
          isPipe
          title={t('newPipe')}
          attributes={getDefaultAttributes('pipe')}
          onSubmit={saveDraft}
          onClose={() => setIsPipeDialogOpen(false)}
        />
      )}
    </>
  );
}
