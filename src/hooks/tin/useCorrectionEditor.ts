import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppError } from '@/domain/AppError';
import { findUnusedName } from '@/domain/features/featureText';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { sortByName } from '@/domain/text/search';
import {
  buildHeightPatch,
  type CorrectionRow,
  findControlError,
  listEffectiveCorrections,
  planCorrection,
  refreshControl,
} from '@/domain/tin/heightCorrection';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordChange } from '@/types/records/tables';
import type { HeightControl, TinCorrection, TinCorrectionFields } from '@/types/records/tinCorrection';
import { useCanChange } from '../directory/useDirectory';
import { useRecordLookup, useSectionRecords } from '../records/useRecords';
import { useSaveChanges } from '../records/useSaveChanges';
import { useOpenSite } from '../site/useOpenSite';
import { useNotifications } from '../useNotifications';

export interface CorrectionEditor {
  /** Absent until the correction is first applied. */
  correction: TinCorrection | undefined;
  controls: HeightControl[];
  /** Absent for a viewer and for a colleague's correction. */
  setControls: ((controls: HeightControl[]) => void) | undefined;
  hasUnsavedControls: boolean;
  controlError: AppError | undefined;
  rows: CorrectionRow[];
  /** The points whose heights include this correction, colleagues' too. */
  correctedPoints: SurveyPoint[];
  /** Whether live and newly measured heights include it. */
  isInEffect: boolean;
  canApply: boolean;
  canRevert: boolean;
  applyCorrection: () => Promise<void>;
  revertCorrection: () => Promise<void>;
  deleteCorrection: () => Promise<void>;
}

/** Edits the correction `correctionId`, which need not exist yet. Each action changes the member's own points only. */
export function useCorrectionEditor(correctionId: string, onEdit?: () => void): CorrectionEditor {
  const { t } = useTranslation('tin');
  const { showToast } = useNotifications();
  const { sectionScope, canEditSection } = useOpenSite();
  const canChange = useCanChange();
  const saveChanges = useSaveChanges();
  const points = useSectionRecords('points');
  const findPoint = useRecordLookup('points');
  const corrections = useSectionRecords('tin_corrections');
  const correction = corrections.find(({ id }) => id === correctionId);
  const isOwner = correction ? canChange(correction) : canEditSection;
  const [editedControls, setEditedControls] = useState<HeightControl[]>();

  const baseControls = editedControls ?? correction?.control_points;
  const controls = useMemo(
    () => (baseControls ?? []).map((control) => refreshControl(control, findPoint(control.point_id))),
    [baseControls, findPoint],
  );
  const rows = useMemo(
    () => planCorrection(correctionId, controls, sortByName(points)),
    [correctionId, controls, points],
  );
  const controlError = findControlError(controls);
  const pendingRows = rows.filter(({ point, patch }) => patch && canChange(point));
  const correctedPoints = rows
    .map(({ point }) => point)
    .filter((point) => point.tin_correction?.correction_id === correctionId);
  const isInEffect = listEffectiveCorrections(corrections, correctedPoints).length > 0;

  function setControls(nextControls: HeightControl[]): void {
    setEditedControls(nextControls);
    onEdit?.();
  }

  function buildOwnerChanges(patch: Partial<TinCorrectionFields>): RecordChange[] {
    return correction && isOwner ? [buildUpdate('tin_corrections', correction, patch)] : [];
  }

  function buildRecordChanges(): RecordChange[] {
    if (correction) return buildOwnerChanges({ control_points: controls, is_reverted: undefined });
    const name = findUnusedName(corrections, (sequenceNumber) =>
      t('correction.defaultName', { sequenceNumber }),
    );
    return [buildInsert('tin_corrections', sectionScope, { name, control_points: controls }, correctionId)];
  }

  async function revertPoints(otherChanges: RecordChange[]): Promise<void> {
    const updates = correctedPoints
      .filter(canChange)
      .map((point) => buildUpdate('points', point, buildHeightPatch(point)));
    await saveChanges([...updates, ...otherChanges]);
    showToast(t('correction.reverted', { total: updates.length }));
  }

  return {
    correction,
    controls,
    setControls: isOwner ? setControls : undefined,
    hasUnsavedControls: editedControls !== undefined,
    controlError,
    rows,
    correctedPoints,
    isInEffect,
    canApply:
      !controlError &&
      (pendingRows.length > 0 ||
        editedControls !== undefined ||
        (isOwner && correction?.is_reverted === true)),
    canRevert: correctedPoints.some(canChange) || (isOwner && isInEffect),
    async applyCorrection() {
      const updates = pendingRows.map(({ point, patch }) => buildUpdate('points', point, { ...patch }));
      await saveChanges([...buildRecordChanges(), ...updates]);
      setEditedControls(undefined);
      showToast(t('correction.applied', { total: updates.length }));
    },
    revertCorrection: () => revertPoints(buildOwnerChanges({ is_reverted: true })),
    async deleteCorrection() {
      await revertPoints([buildDelete('tin_corrections', { ...sectionScope, id: correctionId })]);
      setEditedControls(undefined);
    },
  };
}
