import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Row, StatusChip, Text } from '../ui';

interface SiteProgressProps {
  percent: number | undefined;
  /** False while the site's processes have not been pulled. */
  isCurrent?: boolean;
}

export function SiteProgress({ percent, isCurrent = true }: SiteProgressProps): ReactElement {
  const { t } = useTranslation('sites');
  if (percent === undefined) {
    return (
      <Text variant="secondary" color="mutedText">
        {t(isCurrent ? 'noProcesses' : 'progressPending')}
      </Text>
    );
  }
  return (
    <Row>
      <Column isFlexible aria-hidden>
        <ProgressBar label={t('columns.progress')} fraction={percent / 100} />
      </Column>
      <Text variant="numeric" style={{ minWidth: 44, textAlign: 'right' }}>
        {percent}%
      </Text>
    </Row>
  );
}

export function OnHoldChip({ onHoldCount }: { onHoldCount: number }): ReactElement | null {
  const { t } = useTranslation('sites');
  return onHoldCount > 0 ? (
    <StatusChip severity="warning" icon="pause-circle" label={t('onHold', { total: onHoldCount })} />
  ) : null;
}

export function AssignmentChip({ assignedCount }: { assignedCount: number }): ReactElement | null {
  const { t } = useTranslation('sites');
  return assignedCount > 0 ? (
    <StatusChip severity="info" icon="person" label={t('assigned', { total: assignedCount })} />
  ) : null;
}
