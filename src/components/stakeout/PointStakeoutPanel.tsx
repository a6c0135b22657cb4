import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countProgress, findNearestUnstaked } from '@/domain/stakeout/stakeoutList';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useLivePositionGetter } from '@/hooks/measurement/useLivePosition';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRecord } from '@/hooks/records/useRecords';
import { useMeasureMarker } from '@/hooks/restoration/useMeasureMarker';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useRecordStake, useStakeMarkerType } from '@/hooks/stakeout/useRecordStake';
import { useStakeoutEntries, useUncertaintyRadiusMm } from '@/hooks/stakeout/useStakeoutEntries';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { StakeoutSession } from '@/store/stakeout/stakeoutSlice';
import { MapToolPanel } from '../map/MapToolPanel';
import { Button, IconButton, OptionDialog } from '../ui';
import { FitWarningChip } from './FitWarningChip';
import { LiveGuidance } from './LiveGuidance';
import { MarkerTypeField } from './MarkerTypeField';
import { StakeResult } from './StakeResult';

interface MarkerFoundButtonProps {
  planId: string;
  recordedName: string;
  runMeasurement: (measure: () => Promise<unknown>) => void;
}

/** Digging uncovered the old marker: it becomes a control pair, and the plan is fitted again. */
function MarkerFoundButton({ planId, recordedName, runMeasurement }: MarkerFoundButtonProps): ReactElement {
  const { t } = useTranslation('stakeout');
  const navigation = useAppNavigation();
  const measureMarker = useMeasureMarker(planId);

  async function addMarker(): Promise<void> {
    if (await measureMarker(recordedName)) navigation.navigate('RestorationFit', { planId });
  }

  return (
    <Button
      variant="secondary"
      icon="add-location-alt"
      label={t('markerFound')}
      onPress={() => runMeasurement(addMarker)}
    />
  );
}

interface PointStakeoutPanelProps {
  session: StakeoutSession;
  onSelectTarget: (index: number) => void;
}

export function PointStakeoutPanel({
  session: { targets, activeIndex },
  onSelectTarget,
}: PointStakeoutPanelProps): ReactElement {
  const { t } = useTranslation('stakeout');
  const { canEditSection } = useOpenSite();
  const { stopTool } = useMapTool();
  const getLivePosition = useLivePositionGetter();
  const navigation = useAppNavigation();
  const [markerType] = useStakeMarkerType();
  const recordStake = useRecordStake();
  const measuring = useAsyncAction((measure: () => Promise<unknown>) => measure());
  const [isListOpen, setIsListOpen] = useState(false);
  const entries = useStakeoutEntries(targets);
  const { design, stake } = entries[activeIndex];
  const radiusMm = useUncertaintyRadiusMm(design);
  const plan = useRecord(
    'coordinate_sets',
    useRecord('restoration_jobs', design.restoration_job_id)?.coordinate_set_id,
  );
  const progress = countProgress(entries);
  const hasNext = findNearestUnstaked(entries, design, activeIndex) !== undefined;
  const subtitleParts = [
    progress.total > 1 && t('list.progress', progress),
    radiusMm !== undefined && t('list.radius', { radius: radiusMm }),
  ];

  return (
    <MapToolPanel
      // Remounting scrolls a phone's card back to the guidance.
      key={`${activeIndex}/${stake?.id}/${markerType}`}
      testID="stakeout-panel"
      title={`${t('title')} ${design.name}`}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      headerActions={
        entries.length > 1 && (
          <IconButton
            icon="format-list-bulleted"
            label={t('chooseTarget')}
            onPress={() => setIsListOpen(true)}
          />
        )
      }
      onClose={stopTool}
      actions={
        <>
          {stake && !hasNext ? (
            <Button isFlexible label={t('list.title')} onPress={() => navigation.navigate('StakeoutList')} />
          ) : (
            <Button
              isFlexible
              variant={stake ? 'primary' : 'secondary'}
              label={t('nextNearest')}
              isDisabled={!hasNext}
              onPress={() =>
                onSelectTarget(findNearestUnstaked(entries, getLivePosition() ?? design, activeIndex)!)
              }
            />
          )}
          <Button
            isFlexible
            variant={stake ? 'secondary' : 'primary'}
            icon="push-pin"
            label={t('staked')}
            isDisabled={!canEditSection}
            isBusy={measuring.isBusy}
            onPress={() => measuring.run(() => recordStake(design))}
          />
        </>
      }
    >
      <FitWarningChip status={design.fit_status} />
      {stake && (
        <StakeResult
          design={design}
          stake={stake}
          title={!hasNext && entries.length > 1 ? t('result.complete') : undefined}
        />
      )}
      <LiveGuidance
        key={`${design.x},${design.y}`}
        design={design}
        isSilent={measuring.isBusy || stake !== undefined}
      />
      {canEditSection && plan && !stake && (
        <MarkerFoundButton planId={plan.id} recordedName={design.name} runMeasurement={measuring.run} />
      )}
      {canEditSection && <MarkerTypeField />}
      {isListOpen && (
        <OptionDialog
          title={t('chooseTarget')}
          options={entries.map((entry, index) => ({
            value: index,
            label: entry.design.name,
            description: t(`list.states.${entry.state}`),
          }))}
          value={activeIndex}
          onSelect={onSelectTarget}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </MapToolPanel>
  );
}
