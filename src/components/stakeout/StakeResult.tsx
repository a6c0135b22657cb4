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
  const isAcceptable = isStakeAcceptable(design, stake);
  const problem = stake.fix === 'fix' ? 'excessive' : 'withoutFix';
  return (
    <Banner
      testID="stake-result"
      severity={isAcceptable ? 'success' : 'warning'}
      title={t(`result.${isAcceptable ? 'staked' : problem}`, {
        name: design.name,
        tolerance: STAKE_TOLERANCE_MM,
      })}
      message={t('result.difference', {
        distance: distanceMm,
        north: formatSigned(northMm, 0),
        east: formatSigned(eastMm, 0),
      })}
    />
  );
}
