import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { computeScalePpm } from '@/domain/restoration/helmert';
import { abbreviateList } from '@/domain/text/abbreviation';
import { formatSigned } from '@/domain/text/numbers';
import type { RestorationSolution } from '@/types/records/restorationJob';
import { Banner } from '../ui';
import { FIT_SEVERITIES } from './FitStatusChip';

const MAX_LISTED_NAME_COUNT = 12;

/** The overall result and every finding behind it. */
export function FitVerdict({
  solution,
  actions,
}: {
  solution: RestorationSolution;
  actions?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('restoration');
  const { validation_status: status, findings, fits, rms_mm, tolerance_mm } = solution;
  const ppm = formatSigned(computeScalePpm(fits.helmert.params), 0);
  const findingLines = findings.map(
    ({ code, names, distance_mm = 0 }) =>
      `• ${t(`findings.${code}`, { names: abbreviateList(names, MAX_LISTED_NAME_COUNT), distance: Math.round(distance_mm), ppm })}`,
  );
  return (
    <Banner
      testID="fit-verdict"
      severity={FIT_SEVERITIES[status]}
      title={`${t(`statuses.${status}`)} · RMS ${rms_mm.toFixed(1)} mm`}
      message={[t(`verdicts.${status}`, { tolerance: tolerance_mm }), ...findingLines].join('\n')}
      actions={actions}
    />
  );
}
