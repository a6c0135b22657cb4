import { useTranslation } from 'react-i18next';
import { buildInsert } from '@/domain/records/recordChanges';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { useSaveChanges } from '../records/useSaveChanges';
import { useOpenSite } from '../site/useOpenSite';
import { useNotifications } from '../useNotifications';

/** Returns a function that saves a new point in the selected section and resolves to its id. */
export function useAddPoint(): (fields: SurveyPointFields) => Promise<string> {
  const { t } = useTranslation('points');
  const { sectionScope } = useOpenSite();
  const { showToast } = useNotifications();
  const saveChanges = useSaveChanges();
  return async (fields) => {
    const change = buildInsert('points', sectionScope, fields);
    await saveChanges([change]);
    showToast(t('saved', { name: fields.name }));
    return change.id;
  };
}
