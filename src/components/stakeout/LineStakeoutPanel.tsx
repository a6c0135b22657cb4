import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '@/domain/AppError';
import { buildLineDesign } from '@/domain/stakeout/guidance';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useLivePositionGetter } from '@/hooks/measurement/useLivePosition';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useRecordStake } from '@/hooks/stakeout/useRecordStake';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import type { StakeDesign, SurveyPointFields } from '@/types/records/surveyPoint';
import { MapToolPanel } from '../map/MapToolPanel';
import { Button } from '../ui';
import { FitWarningChip } from './FitWarningChip';
import { LinePositionNote } from './GuidanceNotes';
import { LiveGuidance } from './LiveGuidance';
import { StakeOptions } from './StakeOptions';
import { StakeResult } from './StakeResult';

export function LineStakeoutPanel({ start, end }: { start: StakeDesign; end: StakeDesign }): ReactElement {
  const { t } = useTranslation('stakeout');
  const { canEditSection } = useOpenSite();
  const { showError } = useNotifications();
  const { stopTool } = useMapTool();
  const getLivePosition = useLivePositionGetter();
  const recordStake = useRecordStake();
  const [result, setResult] = useState<{ design: StakeDesign; stake: SurveyPointFields }>();
  const staking = useAsyncAction(async () => {
    const position = getLivePosition();
    if (!position) return showError(new AppError('stakeout:noPosition'));
    const design = buildLineDesign(position, start, end);
    const stake = await recordStake(design);
    if (stake) setResult({ design, stake });
  });

  return (
    <MapToolPanel
      testID="stakeout-panel"
      title={`${t('stakeLine')} ${start.name} → ${end.name}`}
      canCoverMap
      onClose={stopTool}
      notes={
        <>
          <LinePositionNote start={start} end={end} />
          <FitWarningChip designs={[start, end]} />
          {result && <StakeResult {...result} />}
          <StakeOptions />
        </>
      }
      actions={
        <Button
          isFlexible
          icon="push-pin"
          label={t('staked')}
          isDisabled={!canEditSection}
          isBusy={staking.isBusy}
          onPress={staking.run}
        />
      }
    >
      <LiveGuidance design={start} lineEnd={end} isSilent={staking.isBusy} />
    </MapToolPanel>
  );
}
