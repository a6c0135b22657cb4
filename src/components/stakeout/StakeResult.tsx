import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeDisplacement, STAKE_TOLERANCE_MM } from '@/domain/stakeout/guidance';
import { formatSigned } from '@/domain/text/numbers';
import type { StakeDesign, SurveyPointFields } from '@/types/records/surveyPoint';
import { Banner } from '../ui';

interface StakeResultProps {
  design: StakeDesign;
  stake: SurveyPointFields;
}

export function isStakeAcceptable(design: StakeDesign, stake: SurveyPointFields): boolean {
  return stake.fix === 'fix' && computeDisplacement(design, stake).distanceMm <= STAKE_TOLERANCE_MM;
}

/** The measured stake minus its design position. */
export function StakeResult({ design, stake }: StakeResultProps): ReactElement {
  const { t } = useTranslation('stakeout');
  const { distanceMm, northMm, eastMm } = computeDisplacement(design, stake);
  const summary = t('result.summary', {
    name: design.name,
    distance: distanceMm,
    north: formatSigned(northMm, 0),
    east: formatSigned(eastMm, 0),
  });
  const warnings = [
    distanceMm > STAKE_TOLERANCE_MM && t('result.excessive', { tolerance: STAKE_TOLERANCE_MM }),
    stake.fix !== 'fix' && t('result.withoutFix'),
  ].filter(Boolean);
  return (
    <Banner
      testID="stake-result"
      severity={isStakeAcceptable(design, stake) ? 'success' : 'warning'}
      message={[summary, ...warnings].join('\n')}
    />
  );
}
