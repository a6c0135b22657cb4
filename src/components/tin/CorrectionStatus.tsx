import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { useReductionContext } from '@/hooks/measurement/useReductionContext';
import type { CorrectionEditor } from '@/hooks/tin/useCorrectionEditor';
import { Banner } from '../ui';

/** Says whether new heights include a saved correction, and who can change that. */
export function CorrectionStatus({ editor }: { editor: CorrectionEditor }): ReactElement | null {
  const { t } = useTranslation('tin', { keyPrefix: 'status' });
  const getMemberName = useMemberName();
  const shift = useReductionContext().settings.known_point_shift;
  const { correction, controls, isInEffect, correctedPoints, setControls } = editor;
  if (!correction) return null;
  const needsOwner = !setControls && (isInEffect || correction.is_reverted);
  const excludesShift = shift?.dh && controls.every(({ shift_name }) => shift_name !== shift.point_name);
  const lines = [
    t(isInEffect ? 'inEffect' : 'notInEffect'),
    needsOwner && t('ownerOnly', { owner: getMemberName(correction.owner_id) }),
    isInEffect && excludesShift && t('excludedShift', { name: shift.point_name }),
    !isInEffect && correctedPoints.length > 0 && t('remainingCount', { total: correctedPoints.length }),
  ];
  return (
    <Banner
      testID="correction-status"
      severity={isInEffect ? 'success' : 'info'}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
