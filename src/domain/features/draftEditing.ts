import type { DraftEdit, DraftVertex, FeatureDraft, OutlineType } from '@/types/featureDraft';

export function createDraft(type: OutlineType, feature?: { id: string; vertex_ids: string[] }): FeatureDraft {
  const vertices = feature?.vertex_ids.map((id) => ({ id })) ?? [];
  return { type, featureId: feature?.id, vertices, selectedIndex: vertices.length - 1, edits: [] };
}

function applyEdit(
  draft: FeatureDraft,
  edit: DraftEdit,
  edits: DraftEdit[] = [...draft.edits, edit],
): FeatureDraft {
  const vertices = [...draft.vertices];
  if (edit.op === 'reverse')
    return { ...draft, edits, vertices: vertices.reverse(), selectedIndex: vertices.length - 1 };
  if (edit.op === 'insert') {
    vertices.splice(edit.index, 0, edit.vertex);
    return { ...draft, edits, vertices, selectedIndex: edit.index };
  }
  vertices.splice(edit.index, 1);
  // The predecessor is selected, so that the next vertex replaces the removed one.
  return { ...draft, edits, vertices, selectedIndex: edit.index - 1 };
}

export function insertVertex(draft: FeatureDraft, vertex: DraftVertex): FeatureDraft {
  return applyEdit(draft, { op: 'insert', index: draft.selectedIndex + 1, vertex });
}

export function removeSelectedVertex(draft: FeatureDraft): FeatureDraft {
  const { vertices, selectedIndex: index } = draft;
  return index < 0 ? draft : applyEdit(draft, { op: 'remove', index, vertex: vertices[index] });
}

export function reverseVertices(draft: FeatureDraft): FeatureDraft {
  return applyEdit(draft, { op: 'reverse' });
}

export function undoEdit(draft: FeatureDraft): FeatureDraft {
  const edit = draft.edits.at(-1);
  if (!edit) return draft;
  const inverse: DraftEdit =
    edit.op === 'reverse' ? edit : { ...edit, op: edit.op === 'insert' ? 'remove' : 'insert' };
  return applyEdit(draft, inverse, draft.edits.slice(0, -1));
}

/** Whether a press on `vertex` leads a new outline back to its start. */
export function isClosingVertex(
  { featureId, vertices, selectedIndex }: FeatureDraft,
  { id }: DraftVertex,
): boolean {
  const isAppending = featureId === undefined && selectedIndex === vertices.length - 1;
  return isAppending && vertices.length >= 3 && vertices[0].id === id && vertices[selectedIndex].id !== id;
}

/** Inserts `vertex`, or selects it when the draft already has it. Only a line or pipe that closes repeats one. */
export function pickVertex(draft: FeatureDraft, vertex: DraftVertex): FeatureDraft {
  const index = draft.vertices.findIndex(({ id }) => id === vertex.id);
  const isInserted = index < 0 || (draft.type !== 'polygon' && isClosingVertex(draft, vertex));
  return isInserted ? insertVertex(draft, vertex) : { ...draft, selectedIndex: index };
}
