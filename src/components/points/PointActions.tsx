import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPositionPatch } from '@/domain/measurement/manualPoint';
import { getDerivedPointName } from '@/domain/measurement/pointNames';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useCanChange, useMemberName } from '@/hooks/directory/useDirectory';
import { useCheckKnownPoint } from '@/hooks/measurement/useCheckKnownPoint';
import { useAddPoint } from '@/hooks/points/useAddPoint';
import { useSitePointsGetter } from '@/hooks/points/useSitePointsGetter';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Banner, Button, ErrorBanner, Row } from '../ui';
import { AntennaCorrectionButton } from './AntennaCorrectionButton';
import { DeletePointsButton } from './DeletePointsButton';
import { PointFormDialog } from './PointFormDialog';

/** Absent for a viewer. */
export function PointActions({
  point,
  onDeleted,
}: {
  point: SurveyPoint;
  onDeleted?: () => void;
}): ReactElement | null {
  const { t } = useTranslation(['points', 'common', 'measure']);
  const { canEditSection } = useOpenSite();
  const isOwnPoint = useCanChange()(point);
  const getMemberName = useMemberName();
  const getSitePoints = useSitePointsGetter();
  const addPoint = useAddPoint();
  const saveChanges = useSaveChanges();
  const checkKnownPoint = useCheckKnownPoint();
  const [isEditing, setIsEditing] = useState(false);
  const duplication = useAsyncAction(() =>
    // Without `import_id`, the copy outlives the deletion of its original's import.
    addPoint({
      ...point,
      name: getDerivedPointName(point.name, t('copySuffix'), getSitePoints()),
      import_id: undefined,
    }),
  );

  if (!canEditSection) return null;
  return (
    <>
      {!isOwnPoint && (
        <Banner
          severity="info"
          message={t('details.ownedByOther', { owner: getMemberName(point.owner_id) })}
        />
      )}
      <ErrorBanner error={duplication.error} />
      <Row canWrap>
        {isOwnPoint && (
          <Button
            isFlexible
            variant="secondary"
            icon="edit"
            label={t('common:actions.edit')}
            onPress={() => setIsEditing(true)}
          />
        )}
        <Button
          isFlexible
          variant="secondary"
          icon="content-copy"
          label={t('duplicate')}
          isBusy={duplication.isBusy}
          onPress={duplication.run}
        />
        <Button
          isFlexible
          variant="secondary"
          icon="fact-check"
          label={t('measure:check.action')}
          onPress={() => checkKnownPoint(point)}
        />
        <DeletePointsButton points={[point]} onDeleted={onDeleted} />
        <AntennaCorrectionButton points={[point]} />
      </Row>
      {isEditing && (
        <PointFormDialog
          title={t('edit')}
          point={point}
          onSubmit={(values) =>
            saveChanges([
              buildUpdate('points', point, {
                ...values,
                ...buildPositionPatch(point, point.fix === 'manual' ? values : point),
              }),
            ])
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
