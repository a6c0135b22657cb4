import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeGuidance, computeHeightErrorMm, locateOnLine } from '@/domain/stakeout/guidance';
import { formatMeters } from '@/domain/text/numbers';
import { useLivePosition } from '@/hooks/measurement/useLivePosition';
import { useSectionRecords } from '@/hooks/records/useRecords';
import type { StakeDesign } from '@/types/records/surveyPoint';
import { Text } from '../ui';

/** The pole's offset from the line, and its station along it. */
export function LinePositionNote({
  start,
  end,
}: {
  start: StakeDesign;
  end: StakeDesign;
}): ReactElement | null {
  const { t } = useTranslation('stakeout');
  const position = useLivePosition();
  if (!position) return null;
  const { offset, station, remainingLength } = locateOnLine(position, start, end);
  return (
    <Text variant="secondary" testID="stakeout-line-position">
      {t(offset < 0 ? 'line.left' : 'line.right', { offset: formatMeters(Math.abs(offset)) })}
      {Math.min(station, remainingLength) < 0 && ` · ${t('line.extension')}`}
      {'\n'}
      {t('line.station', {
        start: start.name,
        end: end.name,
        station: formatMeters(station),
        remaining: formatMeters(remainingLength),
      })}
    </Text>
  );
}

/** Cut or fill, once the pole is near a target that has a height. */
export function HeightDifferenceNote({ design }: { design: StakeDesign }): ReactElement | null {
  const { t } = useTranslation('stakeout');
  const position = useLivePosition();
  const hasCorrections = useSectionRecords('tin_corrections').length > 0;
  if (!position || computeGuidance(position, design).proximity === 'far') return null;
  const errorMm = computeHeightErrorMm(design, position);
  if (errorMm === undefined) return null;
  return (
    <Text variant="secondary">
      {t(errorMm < 0 ? 'fill' : 'cut', { height: formatMeters(Math.abs(errorMm) / 1000) })}
      {hasCorrections && ` · ${t(position.tin_correction ? 'heightCorrected' : 'heightUncorrected')}`}
    </Text>
  );
}
