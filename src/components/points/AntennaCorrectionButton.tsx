import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { correctAntennaHeight, isReceiverPoint } from '@/domain/measurement/pointRevision';
import { formatMeters } from '@/domain/text/numbers';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useAntennaHeight } from '@/hooks/measurement/useAntennaHeight';
import { usePointOwnership } from '@/hooks/points/usePointOwnership';
import { useRevisionChanges } from '@/hooks/points/useRevisionChanges';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useNotifications } from '@/hooks/useNotifications';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { antennaHeightFormSchema } from '../measurement/AntennaHeightPrompt';
import { Banner, Button, CheckboxRow, FormDialog, FormNumberField, Text } from '../ui';

function AntennaCorrectionDialog({
  points,
  onClose,
}: {
  points: SurveyPoint[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('points');
  const { showToast } = useNotifications();
  const { ownPoints, ownNames, unchangedNotice } = usePointOwnership(points);
  const buildChanges = useRevisionChanges();
  const saveChanges = useSaveChanges();
  const form = useSchemaForm(antennaHeightFormSchema, { antennaHeight: '' });
  const { setAntennaHeight } = useAntennaHeight();
  const [isForNextPoints, setIsForNextPoints] = useState(false);
  const targets = ownPoints.filter(isReceiverPoint);
  const recordedHeights = new Set(targets.map(({ observation }) => formatMeters(observation.antenna_height)));

  async function correctPoints({ antennaHeight }: { antennaHeight: number }): Promise<void> {
    await saveChanges(buildChanges(targets.map((point) => correctAntennaHeight(point, antennaHeight))));
    if (isForNextPoints) setAntennaHeight(antennaHeight);
    showToast(t('antennaCorrection.done', { total: targets.length }));
  }

  return (
    <FormDialog
      title={t('antennaCorrection.title')}
      submitLabel={t('antennaCorrection.submit')}
      form={form}
      onSubmit={correctPoints}
      onClose={onClose}
    >
      <Text>{t('antennaCorrection.message', { names: ownNames })}</Text>
      {unchangedNotice ? <Banner severity="warning" message={unchangedNotice} /> : null}
      <FormNumberField
        control={form.control}
        name="antennaHeight"
        label={t('antennaCorrection.label')}
        hint={t('antennaCorrection.recorded', { heights: [...recordedHeights].join(', ') })}
        unit="m"
      />
      <CheckboxRow
        label={t('antennaCorrection.forNextPoints')}
        isChecked={isForNextPoints}
        onChange={setIsForNextPoints}
      />
    </FormDialog>
  );
}

/** Absent unless the member measured one of the points with a receiver. */
export function AntennaCorrectionButton({ points }: { points: SurveyPoint[] }): ReactElement | null {
  const { t } = useTranslation('points');
  const canChange = useCanChange();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const receiverPoints = points.filter(isReceiverPoint);
  if (!receiverPoints.some(canChange)) return null;
  return (
    <>
      <Button
        isFlexible
        variant="secondary"
        icon="height"
        label={t('antennaCorrection.title')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AntennaCorrectionDialog points={receiverPoints} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
