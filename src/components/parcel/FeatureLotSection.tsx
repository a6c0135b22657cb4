import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveCorners } from '@/domain/parcel/lot';
import { buildLotUpdate } from '@/domain/parcel/lotChanges';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRecordLookup } from '@/hooks/records/useRecords';
import type { Feature } from '@/types/records/feature';
import type { Lot } from '@/types/records/lot';
import type { RecordChange } from '@/types/records/tables';
import { Button } from '../ui';
import { LotDialog } from './LotDialog';

/** In a polygon's details on the map: opens its lot, or lets its owner make it one. */
export function FeatureLotSection({ feature }: { feature: Feature }): ReactElement | null {
  const { t } = useTranslation('parcel');
  const navigation = useAppNavigation();
  const canChange = useCanChange();
  const findPoint = useRecordLookup('points');
  const [isRegistering, setIsRegistering] = useState(false);
  if (feature.type !== 'polygon' || !(feature.lot || canChange(feature))) return null;
  const openLot = (): void => navigation.navigate('Lot', { lotId: feature.id });

  function buildChanges(lot: Lot): RecordChange[] {
    resolveCorners(feature.vertex_ids, findPoint);
    return [buildLotUpdate(feature, lot)];
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="square-foot"
        label={t(feature.lot ? 'openLot' : 'makeLot')}
        onPress={feature.lot ? openLot : () => setIsRegistering(true)}
      />
      {isRegistering && (
        <LotDialog
          title={t('makeLot')}
          buildChanges={buildChanges}
          onSaved={openLot}
          onClose={() => setIsRegistering(false)}
        />
      )}
    </>
  );
}
