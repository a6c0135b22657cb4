import { AppError } from '@/domain/AppError';
import {
  alignPointWithSite,
  blocksFrameChange,
  listFrameBoundNames,
} from '@/domain/measurement/frameConsistency';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import type { CoordinateSettingsFields } from '@/types/records/coordinateSettings';
import { useCanChange, useMember } from '../directory/useDirectory';
import { useRevisionChanges } from '../points/useRevisionChanges';
import { useSitePointsGetter } from '../points/useSitePointsGetter';
import { useRecordsGetter, useSiteRecords } from '../records/useRecords';
import { useSaveChanges } from '../records/useSaveChanges';
import { useOpenSite } from '../site/useOpenSite';
import { useReductionContext } from './useReductionContext';

interface CoordinateSettingsAccess {
  settings: CoordinateSettingsFields;
  /** A new frame or height datum, or a revised shift, also recomputes the member's own measured points, all or nothing. */
  saveSettings: (patch: Partial<CoordinateSettingsFields>) => Promise<void>;
}

export function useCoordinateSettings(): CoordinateSettingsAccess {
  const { site, siteScope } = useOpenSite();
  const member = useMember();
  const context = useReductionContext();
  const canChange = useCanChange();
  const getRecords = useRecordsGetter();
  const getSitePoints = useSitePointsGetter();
  const jobs = useSiteRecords('restoration_jobs');
  const buildChanges = useRevisionChanges();
  const saveChanges = useSaveChanges();

  async function saveSettings(patch: Partial<CoordinateSettingsFields>): Promise<void> {
    const record = getRecords('coordinate_settings', siteScope).at(0);
    const previous = record ?? context.settings;
    const settings = { ...previous, ...patch };
    const isFrameChange = settings.frame !== previous.frame;
    const isRevision =
      'height_datum_offset' in patch || (context.hasOutdatedShift && patch.known_point_shift);
    const points = isFrameChange || isRevision ? getSitePoints() : [];
    if (isFrameChange && points.some((point) => blocksFrameChange(point, settings.frame, member.id))) {
      throw new AppError('coordinates:frameInUse');
    }
    const boundNames = isFrameChange ? listFrameBoundNames(points, jobs) : [];
    if (boundNames.length > 0) {
      throw new AppError('coordinates:frameHasResults', { name: boundNames[0], total: boundNames.length });
    }
    const revisedPoints = points.filter(canChange).flatMap((point) => {
      const alignedPoint = alignPointWithSite(point, { ...context, settings });
      return alignedPoint === point ? [] : alignedPoint;
    });
    await saveChanges([
      record
        ? buildUpdate('coordinate_settings', record, patch)
        : buildInsert('coordinate_settings', siteScope, settings, site.id),
      ...buildChanges(revisedPoints),
    ]);
  }

  return { settings: context.settings, saveSettings };
}
