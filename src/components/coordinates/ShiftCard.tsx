import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canDefineShift } from '@/domain/measurement/knownPointShift';
import { formatShift } from '@/domain/measurement/pointText';
import { SHIFT_VALIDITY_MS } from '@/domain/measurement/reduction';
import { formatDate } from '@/domain/text/dates';
import { useCoordinateSettings } from '@/hooks/measurement/useCoordinateSettings';
import { useMeasureShift } from '@/hooks/measurement/useMeasureShift';
import { useReductionContext } from '@/hooks/measurement/useReductionContext';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import { PointSelectField } from '../points/PointSelectField';
import { Button, Card, Column, DetailRow, ErrorBanner, Text } from '../ui';

function ShiftMeasurementForm(): ReactElement {
  const { t } = useTranslation('coordinates');
  const sectionPoints = useSectionRecords('points');
  const points = useMemo(() => sectionPoints.filter(canDefineShift), [sectionPoints]);
  const [pointId, setPointId] = useState<string>();
  const measurement = useAsyncAction(useMeasureShift());
  const knownPoint = points.find(({ id }) => id === pointId);
  if (points.length === 0) return <Text>{t('shift.noKnownPoints')}</Text>;
  return (
    <>
      <PointSelectField
        label={t('shift.knownPoint')}
        points={points}
        value={pointId}
        onChange={({ id }) => setPointId(id)}
      />
      <ErrorBanner error={measurement.error} />
      <Button
        variant="secondary"
        icon="my-location"
        label={t('shift.measure')}
        isDisabled={!knownPoint}
        onPress={() => knownPoint && measurement.run(knownPoint)}
      />
    </>
  );
}

export function ShiftCard(): ReactElement {
  const { t } = useTranslation('coordinates');
  const { canEditSite } = useOpenSite();
  const { requestConfirmation } = useNotifications();
  const { settings, saveSettings } = useCoordinateSettings();
  const shift = settings.known_point_shift;
  const { hasOutdatedShift } = useReductionContext();

  const removal = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('shift.removeTitle'),
      message: t('shift.removeMessage'),
      confirmLabel: t('shift.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await saveSettings({ known_point_shift: undefined });
  });

  return (
    <Card title={t('shift.title')}>
      <Text variant="secondary" color="mutedText">
        {t('shift.description')}
      </Text>
      {shift && (
        <Column gap="xs" testID="known-point-shift">
          <DetailRow label={t('shift.knownPoint')} value={shift.point_name} />
          <DetailRow isNumeric label={t('shift.value')} value={formatShift(shift)} />
          <DetailRow
            isNumeric
            label={t('shift.validUntil')}
            value={formatDate(shift.measured_at + SHIFT_VALIDITY_MS)}
          />
        </Column>
      )}
      <ErrorBanner error={removal.error} />
      {canEditSite && shift && <Button variant="danger" label={t('shift.remove')} onPress={removal.run} />}
      {canEditSite && !hasOutdatedShift && <ShiftMeasurementForm />}
    </Card>
  );
}
