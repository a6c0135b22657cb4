import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { judgeStake } from '@/domain/stakeout/guidance';
import { countProgress, findNearestUnstaked } from '@/domain/stakeout/stakeoutList';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useLivePositionGetter } from '@/hooks/measurement/useLivePosition';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRecord } from '@/hooks/records/useRecords';
import { useMeasureMarker } from '@/hooks/restoration/useMeasureMarker';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useRecordStake } from '@/hooks/stakeout/useRecordStake';
import { useJobCorner, useStakeoutEntries } from '@/hooks/stakeout/useStakeoutEntries';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { StakeoutSession } from '@/store/stakeout/stakeoutSlice';
import type { MarkerType } from '@/types/records/surveyPoint';
import { MapToolPanel } from '../map/MapToolPanel';
import { Button, IconButton, OptionDialog } from '../ui';
import { FitWarningChip } from './FitWarningChip';
import { HeightDifferenceNote } from './GuidanceNotes';
import { LiveGuidance } from './LiveGuidance';
import { MarkerTypeDialog, StakeOptionButton, StakeOptions } from './StakeOptions';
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
  const [isChoosingType, setIsChoosingType] = useState(false);

  async function addMarker(markerType: MarkerType | undefined): Promise<void> {
    if (await measureMarker(recordedName, markerType)) navigation.navigate('RestorationFit', { planId });
  }

  return (
    <>
      <StakeOptionButton
        icon="add-location-alt"
        label={t('markerFound')}
        onPress={() => setIsChoosingType(true)}
      />
      {isChoosingType && (
        <MarkerTypeDialog
          title={t('foundMarkerType')}
          onSelect={(markerType) => runMeasurement(() => addMarker(markerType))}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </>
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
  const recordStake = useRecordStake();
  const measuring = useAsyncAction((measure: () => Promise<unknown>) => measure());
  const [isListOpen, setIsListOpen] = useState(false);
  const entries = useStakeoutEntries(targets);
  const { design, stake, hasPhoto } = entries[activeIndex];
  const isStaked = stake !== undefined && judgeStake(design, stake) === 'acceptable';
  const measureStake = (): void => void measuring.run(() => recordStake(design));
  const corner = useJobCorner(design);
  const plan = useRecord('coordinate_sets', corner?.planId);
  const progress = countProgress(entries);
  const hasNext = findNearestUnstaked(entries, design, activeIndex) !== undefined;
  const nextVariant = isStaked && hasPhoto ? 'primary' : 'secondary';
  const subtitleParts = [
    progress.total > 1 &&
      (isStaked && progress.staked === progress.total ? t('result.complete') : t('list.progress', progress)),
    !stake && corner && t('list.radius', { radius: corner.radiusMm }),
  ];

  return (
    <MapToolPanel
      // Remounting scrolls a phone's card back to the guidance.
      key={`${activeIndex}/${stake?.id}`}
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
      canCoverMap
      onClose={stopTool}
      notes={
        <>
          <HeightDifferenceNote design={design} />
          <FitWarningChip designs={[design]} />
          {stake && <StakeResult design={design} stake={stake} />}
          <StakeOptions>
            {corner && plan && !stake && (
              <MarkerFoundButton
                planId={plan.id}
                recordedName={corner.recordedName}
                runMeasurement={measuring.run}
              />
            )}
            {isStaked && (
              <StakeOptionButton
                icon="replay"
                label={t('recordAgain')}
                isBusy={measuring.isBusy}
                onPress={measureStake}
              />
            )}
          </StakeOptions>
        </>
      }
      actions={
        <>
          {stake && !hasNext ? (
            <Button
              isFlexible
              variant={nextVariant}
              label={t('list.title')}
              onPress={() => navigation.navigate('StakeoutList')}
            />
          ) : (
            <Button
              isFlexible
              variant={nextVariant}
              label={t('nextNearest')}
              isDisabled={!hasNext}
              onPress={() =>
                onSelectTarget(findNearestUnstaked(entries, getLivePosition() ?? design, activeIndex)!)
              }
            />
          )}
          {isStaked ? (
            <Button
              isFlexible
              variant={hasPhoto ? 'secondary' : 'primary'}
              icon="photo-camera"
              label={t('photograph')}
              isDisabled={!canEditSection}
              onPress={() => navigation.navigate('Camera', { pointId: stake.id })}
            />
          ) : (
            <Button
              isFlexible
              icon="push-pin"
              label={t('staked')}
              isDisabled={!canEditSection}
              isBusy={measuring.isBusy}
              onPress={measureStake}
            />
          )}
        </>
      }
    >
      <LiveGuidance key={`${design.x},${design.y}`} design={design} isSilent={measuring.isBusy || isStaked} />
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
