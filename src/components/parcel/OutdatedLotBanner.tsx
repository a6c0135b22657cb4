import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { captureAppError } from '@/domain/captureAppError';
import { buildRestoredLotUpdate } from '@/domain/parcel/restoredLot';
import { useCanChange, useMemberName } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { SectionLot } from '@/hooks/parcel/useLots';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useRestorationIndex } from '@/hooks/restoration/useRestorationIndex';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { RecordChange } from '@/types/records/tables';
import { Banner, Button, ErrorBanner, Text } from '../ui';

/** Says why a lot no longer follows from its restoration or its undivided lot, and offers the next step. */
export function OutdatedLotBanner({
  feature,
  survey,
  pieces,
  source,
  isOutdated,
}: SectionLot): ReactElement | null {
  const { t } = useTranslation(['parcel', 'restoration']);
  const navigation = useAppNavigation();
  const canChange = useCanChange();
  const getMemberName = useMemberName();
  const saveChanges = useSaveChanges();
  const index = useRestorationIndex();
  const buildChanges = (now: number): RecordChange[] =>
    source && survey ? buildRestoredLotUpdate({ ...source, index, canChange, now }, survey) : [];
  const updating = useAsyncAction(() => saveChanges(buildChanges(Date.now())));

  if (source && index.getJobState(source.job.id) === 'changed') {
    const openFit = (): void =>
      navigation.navigate('RestorationFit', { planId: source.job.coordinate_set_id });
    return isOutdated ? (
      <Banner
        severity="warning"
        message={t('outdated.changedFit')}
        actions={<Button variant="secondary" label={t('restoration:job.refit')} onPress={openFit} />}
      />
    ) : null;
  }
  const hasUpdate = captureAppError(() => buildChanges(0)).value?.length !== 0;
  if (!hasUpdate) {
    const isSubdivided = pieces.length > 0 || feature.lot.parent_id !== undefined;
    return isOutdated ? (
      <Banner severity="warning" message={t(isSubdivided ? 'outdated.subdivision' : 'outdated.corners')} />
    ) : null;
  }
  return (
    <>
      <Banner
        severity="warning"
        message={t(pieces.length > 0 ? 'outdated.newerFitOfSubdivided' : 'outdated.newerFit')}
        actions={
          canChange(feature) ? (
            <Button
              label={t('outdated.update')}
              isDisabled={pieces.length > 0}
              isBusy={updating.isBusy}
              onPress={updating.run}
            />
          ) : (
            <Text variant="secondary">
              {t('outdated.ownerOnly', { owner: getMemberName(feature.owner_id) })}
            </Text>
          )
        }
      />
      <ErrorBanner error={updating.error} />
    </>
  );
}
