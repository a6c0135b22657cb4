import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { meetsAcceptanceRule } from '@/domain/measurement/acceptance';
import { computeGuidance, locateOnLine } from '@/domain/stakeout/guidance';
import { formatMeters } from '@/domain/text/numbers';
import { useHasFrameProblem, useLivePosition } from '@/hooks/measurement/useLivePosition';
import { useProximityFeedback } from '@/hooks/stakeout/useProximityFeedback';
import { useStakeoutCamera } from '@/hooks/stakeout/useStakeoutCamera';
import type { MapMarker, MapShape } from '@/types/mapContent';
import type { StakeDesign } from '@/types/records/surveyPoint';
import { MapLayer } from '../map/MapLayer';
import { Banner } from '../ui';
import { GuidanceReadout } from './GuidanceReadout';

interface LiveGuidanceProps {
  /** The point to stake, or the start of the line. */
  design: StakeDesign;
  lineEnd?: StakeDesign;
  isSilent: boolean;
}

/** Everything that follows the pole: the readout, the arrow on the map, the camera and the sound. Key it by its target. */
export function LiveGuidance({ design, lineEnd, isSilent }: LiveGuidanceProps): ReactElement {
  // Nobody touches the screen while walking to a stake, and a locked phone gives no guidance.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation('stakeout');
  const position = useLivePosition();
  const hasFrameProblem = useHasFrameProblem();
  const target = position && lineEnd ? locateOnLine(position, design, lineEnd).foot : design;
  const guidance = position && computeGuidance(position, target);
  const designs = useMemo(() => (lineEnd ? [design, lineEnd] : [design]), [design, lineEnd]);
  useProximityFeedback(!isSilent && position && meetsAcceptanceRule(position.epoch) ? guidance : undefined);
  useStakeoutCamera(
    position ? [...designs, position] : designs,
    target,
    lineEnd ? undefined : guidance?.proximity,
  );

  const highlights = useMemo(
    () =>
      ({
        kind: 'markers',
        markers: designs.map(({ x, y }, index): MapMarker => ({ id: String(index), x, y, symbol: 'ring' })),
      }) as const,
    [designs],
  );
  const shapes: MapShape[] = lineEnd
    ? [{ id: 'line', type: 'line', positions: designs, color: 'selection' }]
    : [];
  if (position && guidance?.proximity === 'far') {
    const label = `${formatMeters(guidance.distanceMm / 1000)} m`;
    shapes.push({
      id: 'arrow',
      type: 'arrow',
      from: { x: position.x, y: position.y },
      to: target,
      color: 'selection',
      label,
    });
  }

  return (
    <>
      <MapLayer id="stakeout-arrow" content={{ kind: 'shapes', shapes }} />
      <MapLayer id="stakeout-targets" content={highlights} />
      {position && guidance ? (
        <GuidanceReadout guidance={guidance} position={position} />
      ) : (
        <Banner severity="warning" message={t(hasFrameProblem ? 'frameProblem' : 'errors.noPosition')} />
      )}
    </>
  );
}
