import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPosition } from '@/domain/measurement/pointText';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useCheckKnownPoint } from '@/hooks/measurement/useCheckKnownPoint';
import { usePointSlots } from '@/hooks/points/usePointSlots';
import { ConstructionOverlay } from '../cogo/ConstructionOverlay';
import { MapToolPanel } from '../map/MapToolPanel';
import { PointSelectField } from '../points/PointSelectField';
import { Button, Text } from '../ui';

export function KnownPointCheckTool(): ReactElement {
  const { t } = useTranslation('measure');
  const { stopTool } = useMapTool();
  const { slotPoints, getFieldProps } = usePointSlots(1);
  const checkKnownPoint = useCheckKnownPoint();
  const [knownPoint] = slotPoints;
  return (
    <MapToolPanel
      title={t('check.title')}
      onClose={stopTool}
      actions={
        <Button
          isFlexible
          label={t('check.start')}
          isDisabled={!knownPoint}
          onPress={() => knownPoint && checkKnownPoint(knownPoint)}
        />
      }
    >
      <ConstructionOverlay points={slotPoints} />
      <PointSelectField label={t('check.knownPoint')} {...getFieldProps(0)} />
      {knownPoint && <Text variant="numeric">{formatPosition(knownPoint)}</Text>}
      <Text variant="secondary" color="mutedText">
        {t('check.hint')}
      </Text>
    </MapToolPanel>
  );
}
