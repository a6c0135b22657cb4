import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PairChoice } from '@/domain/restoration/pairing';
import type { NamedPosition } from '@/types/primitives';
import type { ControlPair } from '@/types/records/restorationJob';
import type { MarkerType, SurveyPoint } from '@/types/records/surveyPoint';
import { MarkerTypeField } from '../points/MarkerTypeField';
import { PointSelectField } from '../points/PointSelectField';
import { Button, Dialog } from '../ui';

interface PairDialogProps {
  /** Absent for a new pair. */
  pair?: ControlPair;
  /** The recorded points that a new pair can have; at least one unless `pair` is given. */
  unpairedPoints: NamedPosition[];
  candidates: SurveyPoint[];
  onChoose: (choice: PairChoice) => void;
  /** Absent for a member who cannot add points. */
  onMeasure?: (recordedName: string, markerType?: MarkerType) => void;
  onClose: () => void;
}

/** Choosing the measured point completes the pair. */
export function PairDialog({
  pair,
  unpairedPoints,
  candidates,
  onChoose,
  onMeasure,
  onClose,
}: PairDialogProps): ReactElement {
  const { t } = useTranslation('restoration');
  const [recordedName, setRecordedName] = useState(() => pair?.recorded_id ?? unpairedPoints[0].name);
  const [markerType, setMarkerType] = useState<MarkerType | null>(null);

  function chooseMeasuredPoint(measuredId: string | null): void {
    onClose();
    onChoose({ recordedName, measuredId, isIncluded: true });
  }

  return (
    <Dialog title={pair ? t('fit.editPair', { name: recordedName }) : t('fit.addPair')} onClose={onClose}>
      {!pair && (
        <PointSelectField
          label={t('fit.recordedPoint')}
          points={unpairedPoints.map((point) => ({ ...point, id: point.name }))}
          value={recordedName}
          onChange={({ name }) => setRecordedName(name)}
        />
      )}
      {onMeasure && (
        <MarkerTypeField label={t('fit.markerType')} value={markerType} onChange={setMarkerType} />
      )}
      {onMeasure && (
        <Button
          icon="gps-fixed"
          label={t('fit.measureMarker')}
          onPress={() => {
            onClose();
            onMeasure(recordedName, markerType ?? undefined);
          }}
        />
      )}
      <PointSelectField
        label={t('fit.measuredPoint')}
        hint={t('fit.measuredPointHint')}
        points={candidates}
        value={pair?.measured_id}
        onChange={({ id }) => chooseMeasuredPoint(id)}
      />
      {pair && (
        <Button
          variant="text"
          icon="link-off"
          label={t('fit.removePair')}
          onPress={() => chooseMeasuredPoint(null)}
        />
      )}
    </Dialog>
  );
}
