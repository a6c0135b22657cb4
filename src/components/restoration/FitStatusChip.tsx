import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FitStatus } from '@/types/records/surveyPoint';
import { type Severity, StatusChip } from '../ui';

export const FIT_SEVERITIES: Record<FitStatus, Severity> = {
  passed: 'success',
  unverified: 'warning',
  failed: 'danger',
};

export function FitStatusChip({ status }: { status: FitStatus }): ReactElement {
  const { t } = useTranslation('restoration');
  return <StatusChip severity={FIT_SEVERITIES[status]} label={t(`statuses.${status}`)} />;
}
