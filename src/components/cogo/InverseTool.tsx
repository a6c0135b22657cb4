import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapTool } from '@/hooks/map/useMapTool';
import { usePointSlots } from '@/hooks/points/usePointSlots';
import { MapToolPanel } from '../map/MapToolPanel';
import { PointSelectField } from '../points/PointSelectField';
import { Row } from '../ui';
import { ConstructionOverlay } from './ConstructionOverlay';
import { InverseSummary } from './InverseSummary';

export function InverseTool(): ReactElement {
  const { t } = useTranslation('points', { keyPrefix: 'cogo' });
  const { stopTool } = useMapTool();
  const { slotPoints, getFieldProps } = usePointSlots(2);
  const [from, to] = slotPoints;
  return (
    <MapToolPanel title={t('inverse.title')} subtitle={t('pickHint')} onClose={stopTool}>
      <ConstructionOverlay points={slotPoints} lines={[slotPoints]} />
      <Row align="flex-start">
        <PointSelectField isFlexible label={t('from')} {...getFieldProps(0)} />
        <PointSelectField isFlexible label={t('to')} {...getFieldProps(1)} />
      </Row>
      {from && to && <InverseSummary from={from} to={to} />}
    </MapToolPanel>
  );
}
