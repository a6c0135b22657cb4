import { useTranslation } from 'react-i18next';
import { buildInsert, getRecordScope } from '@/domain/records/recordChanges';
import type { CoordinateSet } from '@/types/records/coordinateSet';
import type { RestorationSolution } from '@/types/records/restorationJob';
import { useSaveChanges } from '../records/useSaveChanges';
import { useNotifications } from '../useNotifications';
import { useCurrentJobs } from './useCurrentJobs';

/** The returned function resolves to the new job's id, or to undefined when the user keeps a failed fit unsaved. */
export function useSaveJob(
  plan: CoordinateSet,
): (solution: RestorationSolution) => Promise<string | undefined> {
  const { t } = useTranslation(['restoration', 'common']);
  const { requestConfirmation } = useNotifications();
  const saveChanges = useSaveChanges();
  const previousJob = useCurrentJobs().find(({ coordinate_set_id }) => coordinate_set_id === plan.id);

  return async (solution) => {
    const isConfirmed =
      solution.validation_status !== 'failed' ||
      (await requestConfirmation({
        title: t('fit.saveFailedTitle'),
        message: t('fit.saveFailedMessage'),
        confirmLabel: t('common:actions.save'),
        isDestructive: true,
      }));
    if (!isConfirmed) return undefined;
    // The new job supersedes the previous one even when another device's clock is ahead.
    const created_at = Math.max(Date.now(), (previousJob?.created_at ?? 0) + 1);
    const fields = { ...solution, name: plan.name, coordinate_set_id: plan.id, created_at };
    const change = buildInsert('restoration_jobs', getRecordScope(plan), fields);
    await saveChanges([change]);
    return change.id;
  };
}
