import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { alignPointWithSite, findRevisedShift } from '@/domain/measurement/frameConsistency';
import { isBelowAcceptanceLimit } from '@/domain/measurement/pointQuality';
import { isReceiverPoint } from '@/domain/measurement/pointRevision';
import { getHeightDatumOffset, getMissingHeightReason } from '@/domain/measurement/reduction';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useReductionContext } from '@/hooks/measurement/useReductionContext';
import { useRevisionChanges } from '@/hooks/points/useRevisionChanges';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Banner, Button, ErrorBanner } from '../ui';

/** The reasons to doubt a point's coordinates, and why it has no height. */
export function PointWarnings({ point }: { point: SurveyPoint }): ReactElement {
  const { t } = useTranslation(['points', 'coordinates']);
  const context = useReductionContext();
  const canChange = useCanChange();
  const buildChanges = useRevisionChanges();
  const saveChanges = useSaveChanges();
  const recomputation = useAsyncAction(() => saveChanges(buildChanges([alignPointWithSite(point, context)])));
  const isOutdated =
    isReceiverPoint(point) &&
    (point.reduction.height_datum_offset !== getHeightDatumOffset(point.observation, context.settings) ||
      findRevisedShift(point.reduction, context.settings) !== undefined);
  const missingHeightReason =
    isReceiverPoint(point) && getMissingHeightReason(point.observation, point.reduction);
  return (
    <>
      {isBelowAcceptanceLimit(point) && <Banner severity="warning" message={t('details.belowLimit')} />}
      {point.quality?.has_low_resolution && (
        <Banner severity="warning" message={t('details.lowResolution')} />
      )}
      {missingHeightReason && !isOutdated && (
        <Banner severity="warning" message={t(`coordinates:missingHeight.${missingHeightReason}`)} />
      )}
      {isOutdated && (
        <Banner
          severity="warning"
          message={t('details.outdated')}
          actions={
            canChange(point) && (
              <Button variant="secondary" label={t('details.recompute')} onPress={recomputation.run} />
            )
          }
        />
      )}
      <ErrorBanner error={recomputation.error} />
    </>
  );
}
