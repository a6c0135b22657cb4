import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByText } from '@/domain/text/search';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { useMemberName } from '../directory/useDirectory';

/** The points whose name, kind, fix, marker, note or observer contains `query`. */
export function usePointSearch(points: readonly SurveyPoint[], query: string): readonly SurveyPoint[] {
  const { t } = useTranslation('points');
  const getMemberName = useMemberName();
  return useMemo(() => {
    const kinds = t('kinds', { returnObjects: true });
    const fixes = t('fixes', { returnObjects: true });
    const markerTypes = t('markerTypes', { returnObjects: true });
    return filterByText(points, query, ({ name, kind, fix, marker_type, note, observer_id }) =>
      [
        name,
        kinds[kind],
        fixes[fix],
        marker_type && markerTypes[marker_type],
        note,
        observer_id && getMemberName(observer_id),
      ].join('\n'),
    );
  }, [points, query, t, getMemberName]);
}
