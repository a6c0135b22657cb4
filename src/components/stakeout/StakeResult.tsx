import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeDisplacement,
  computeHeightErrorMm,
  judgeStake,
  STAKE_TOLERANCE_MM,
} from '@/domain/stakeout/guidance';
import { formatSigned } from '@/domain/text/numbers';
import type { StakeDesign, SurveyPointFields } from '@/types/records/surveyPoint';
import { Banner } from '../ui';

interface StakeResultProps {
  design: StakeDesign;
  stake: SurveyPointFields;
}

/** The measured stake minus its design position. */
export function StakeResult({ design, stake }: StakeResultProps): ReactElement {
  const { t } = useTranslation('stakeout');
  const { distanceMm, northMm, eastMm } = computeDisplacement(design, stake);
  const judgement = judgeStake(design, stake);
  const heightErrorMm = computeHeightErrorMm(design, stake);
  const differences = {
    distance: distanceMm,
    north: formatSigned(northMm, 0),
    east: formatSigned(eastMm, 0),
  };
  return (
    <Banner
      testID="stake-result"
      severity={judgement === 'acceptable' ? 'success' : 'warning'}
      title={t(`result.${judgement}`, {
        name: design.name,
        tolerance: STAKE_TOLERANCE_MM,
      })}
      message={
        heightErrorMm === undefined
          ? t('result.difference', differences)
          : t('result.differenceWithHeight', { ...differences, height: formatSigned(heightErrorMm, 0) })
      }
    />
  );
}
