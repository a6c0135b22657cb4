import { useTranslation } from 'react-i18next';
import { abbreviateList } from '@/domain/text/abbreviation';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { useCanChange, useMemberName } from '../directory/useDirectory';

const MAX_LISTED_NAME_COUNT = 12;

interface PointOwnership {
  ownPoints: SurveyPoint[];
  ownNames: string;
  /** Names the colleagues' points; undefined when there are none. */
  unchangedNotice: string | undefined;
}

/** Divides the points of a bulk operation into those that the member may change and the others. */
export function usePointOwnership(points: readonly SurveyPoint[]): PointOwnership {
  const { t } = useTranslation('points');
  const canChange = useCanChange();
  const getMemberName = useMemberName();

  function listNames(listedPoints: SurveyPoint[], formatItem: (point: SurveyPoint) => string): string {
    const omissionMark = t('moreNames', { total: listedPoints.length - MAX_LISTED_NAME_COUNT });
    return abbreviateList(listedPoints, MAX_LISTED_NAME_COUNT, { formatItem, omissionMark });
  }

  const ownPoints = points.filter(canChange);
  const otherNames = listNames(
    points.filter((point) => !canChange(point)),
    ({ name, owner_id }) => t('nameWithOwner', { name, owner: getMemberName(owner_id) }),
  );
  return {
    ownPoints,
    ownNames: listNames(ownPoints, ({ name }) => name),
    unchangedNotice: otherNames ? t('othersUnchanged', { names: otherNames }) : undefined,
  };
}
