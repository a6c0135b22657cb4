import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getWorstStatus } from '@/domain/restoration/findings';
import { useOutdatedCheck } from '@/hooks/restoration/useRestorationIndex';
import type { StakeDesign } from '@/types/records/surveyPoint';
import { FIT_SEVERITIES } from '../restoration/FitStatusChip';
import { StatusChip } from '../ui';

/** Marks positions that are outdated, or that come from a restoration that did not pass. */
export function FitWarningChip({ designs }: { designs: StakeDesign[] }): ReactElement {
  const { t } = useTranslation('stakeout');
  const isOutdated = designs.some(useOutdatedCheck());
  const status = getWorstStatus(designs.map(({ fit_status }) => fit_status));
  return (
    <>
      {isOutdated && <StatusChip severity="danger" icon="history" label={t('fitWarnings.outdated')} />}
      {status && status !== 'passed' && (
        <StatusChip severity={FIT_SEVERITIES[status]} label={t(`fitWarnings.${status}`)} />
      )}
    </>
  );
}
