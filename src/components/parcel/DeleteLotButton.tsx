import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listPieceOnlyCorners } from '@/domain/parcel/lotChanges';
import { buildDelete } from '@/domain/records/recordChanges';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { SectionLot } from '@/hooks/parcel/useLots';
import { usePointOwnership } from '@/hooks/points/usePointOwnership';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useRestorationIndex } from '@/hooks/restoration/useRestorationIndex';
import { DeleteRecordButton } from '../records/DeleteRecordButton';

/** The last piece of a subdivision takes its unreferenced new corners with it. */
export function DeleteLotButton({ feature, survey }: SectionLot): ReactElement {
  const { t } = useTranslation('parcel');
  const navigation = useAppNavigation();
  const features = useSectionRecords('features');
  const photos = useSectionRecords('photos');
  const index = useRestorationIndex();
  const { ownPoints, ownNames } = usePointOwnership(
    survey ? listPieceOnlyCorners(survey, { index, features, photos }) : [],
  );
  return (
    <DeleteRecordButton
      table="features"
      record={feature}
      relatedChanges={ownPoints.map((point) => buildDelete('points', point))}
      title={t('deleteTitle', { name: feature.lot.lot_number })}
      message={ownNames ? t('deleteCornersMessage', { names: ownNames }) : t('deleteMessage')}
      onDeleted={() => navigation.popTo('Lots')}
    />
  );
}
