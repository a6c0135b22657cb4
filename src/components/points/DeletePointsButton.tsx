import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDelete } from '@/domain/records/recordChanges';
import { usePointOwnership } from '@/hooks/points/usePointOwnership';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useNotifications } from '@/hooks/useNotifications';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Button } from '../ui';

interface DeletePointsButtonProps {
  points: SurveyPoint[];
  onDeleted?: () => void;
}

/** Absent when the member owns none of the points. */
export function DeletePointsButton({ points, onDeleted }: DeletePointsButtonProps): ReactElement | null {
  const { t } = useTranslation(['points', 'common']);
  const { showToast, showError } = useNotifications();
  const confirmDelete = useDeleteConfirmation();
  const { ownPoints, ownNames, unchangedNotice } = usePointOwnership(points);
  const saveChanges = useSaveChanges();
  const total = ownPoints.length;

  async function deletePoints(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title:
        total === 1 ? t('deletion.titleForOne', { name: ownNames }) : t('deletion.titleForMany', { total }),
      message: [total > 1 && ownNames, t('deletion.message'), unchangedNotice].filter(Boolean).join('\n'),
    });
    if (!isConfirmed) return;
    await saveChanges(ownPoints.map((point) => buildDelete('points', point)));
    showToast(t('deletion.done', { total }));
    onDeleted?.();
  }

  if (total === 0) return null;
  return (
    <Button
      isFlexible
      variant="danger"
      icon="delete"
      label={t('common:actions.delete')}
      onPress={() => deletePoints().catch(showError)}
    />
  );
}
