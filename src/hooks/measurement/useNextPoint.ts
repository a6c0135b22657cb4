import { useMemo } from 'react';
import { getUnusedPointName } from '@/domain/measurement/pointNames';
import { nextPointPreference } from '@/store/measurement/measurementPreferences';
import type { PointAttributes } from '@/types/records/surveyPoint';
import { useMember } from '../directory/useDirectory';
import { useSectionRecords } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { usePreference } from '../usePreference';

/** The attributes of the next point of the selected section. Its name skips those in use, colleagues' included. */
export function useNextPoint(): [PointAttributes, (attributes: PointAttributes) => void] {
  const [attributes, setAttributes] = usePreference(
    nextPointPreference,
    `${useMember().id}/${useOpenSite().section.id}`,
  );
  const points = useSectionRecords('points');
  const nextPoint = useMemo(
    () => ({
      ...attributes,
      name: getUnusedPointName(
        attributes.name,
        points.map(({ name }) => name),
      ),
    }),
    [attributes, points],
  );
  return [nextPoint, setAttributes];
}
