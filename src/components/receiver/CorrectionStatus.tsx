import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFixed } from '@/domain/text/numbers';
import { usePolledValue } from '@/hooks/receiver/usePolledValue';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import type { NtripState } from '@/services/ntrip/ntripClient';
import type { ReceiverProfile } from '@/types/receiverProfile';
import { Banner, Column, DetailRow, ErrorBanner, type Severity, StatusChip } from '../ui';

const SEVERITY_BY_STATUS: Record<NtripState['status'], Severity> = {
  connecting: 'info',
  waiting: 'info',
  streaming: 'success',
  retrying: 'warning',
  stopped: 'danger',
};

/** The state of the NTRIP stream. Renders nothing while there is none. */
export function CorrectionStatus({ profile }: { profile: ReceiverProfile }): ReactElement | null {
  const { t } = useTranslation('receiver');
  const { receiver } = useServices();
  const ntripState = useObservable(receiver.ntripState);
  const hasWriteFailure = useObservable(receiver.hasWriteFailure);
  const byteCount = usePolledValue(receiver.getCorrectionByteCount);
  if (!ntripState) return null;

  const { status, error } = ntripState;
  return (
    <Column gap="sm" testID="correction-status">
      <DetailRow
        label={t('corrections.title')}
        value={<StatusChip severity={SEVERITY_BY_STATUS[status]} label={t(`corrections.${status}`)} />}
      />
      <DetailRow label={t('corrections.caster')} value={`${profile.ntrip_host}/${profile.mountpoint}`} />
      <DetailRow
        isNumeric
        label={t('corrections.received')}
        value={`${formatFixed(byteCount / 1000, 1)} kB`}
      />
      {status === 'waiting' && <Banner severity="info" message={t('corrections.waitingHint')} />}
      <ErrorBanner error={error} onRetry={receiver.reconnect} />
      {hasWriteFailure && <Banner severity="danger" message={t('corrections.writeFailure')} />}
    </Column>
  );
}
