import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FitStatus } from '@/types/records/surveyPoint';
import { FIT_SEVERITIES } from '../restoration/FitStatusChip';
import { StatusChip } from '../ui';

/** Marks a position that comes from a restoration that did not pass. */
export function FitWarningChip({ status }: { status: FitStatus | undefined }): ReactElement | null {
  const { t } = useTranslation('stakeout');
  if (status === undefined || status === 'passed') return null;
  return <StatusChip severity={FIT_SEVERITIES[status]} label={t(`fitWarnings.${status}`)} />;
}
