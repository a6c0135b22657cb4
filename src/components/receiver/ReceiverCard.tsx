import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProfileEpoch, isSameDevice } from '@/domain/gnss/receiverProfiles';
import type { ReceiverProfiles } from '@/hooks/receiver/useReceiverProfiles';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { type LinkState, RETRY_DELAYS_MS } from '@/services/receiver/receiverLink';
import type { ReceiverProfile } from '@/types/receiverProfile';
import { Banner, Button, Card, IconButton, Row, StatusChip, Text } from '../ui';
import { CorrectionStatus } from './CorrectionStatus';
import { LINK_APPEARANCE } from './linkAppearance';
import { LinkErrorBanner } from './LinkErrorBanner';

const IDLE_LINK_STATE: LinkState = { status: 'disconnected' };

/** One saved receiver, with the state of its link and its corrections. */
export function ReceiverCard({
  profile,
  connectProfile,
  editProfile,
  forgetProfile,
}: ReceiverProfiles & { profile: ReceiverProfile }): ReactElement {
  const { t } = useTranslation(['receiver', 'common']);
  const { receiver } = useServices();
  const linkState = useObservable(receiver.linkState);
  const isActive = isSameDevice(profile, useObservable(receiver.profile));
  const { status, retryNumber, error } = isActive ? linkState : IDLE_LINK_STATE;
  const { name, mode, transport_id } = profile;
  const details = [
    receiver.transports.find(({ id }) => id === transport_id)?.label,
    t(`mode.${mode}`),
    t(`epoch.${getProfileEpoch(profile)}`),
  ];
  return (
    <Card
      title={name}
      actions={<StatusChip {...LINK_APPEARANCE[status]} label={t(`link.${status}`)} testID="link-status" />}
    >
      <Text variant="secondary" color="mutedText">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {status === 'reconnecting' ? (
        <Banner
          severity="warning"
          message={t('connection.retry', { number: retryNumber, total: RETRY_DELAYS_MS.length })}
        />
      ) : (
        <LinkErrorBanner error={error} />
      )}
      {isActive && <CorrectionStatus profile={profile} />}
      <Row>
        {status === 'disconnected' || status === 'lost' ? (
          <Button isFlexible label={t('actions.connect')} onPress={() => connectProfile(profile)} />
        ) : (
          <Button
            isFlexible
            variant="secondary"
            label={t(status === 'connected' ? 'actions.disconnect' : 'common:actions.cancel')}
            onPress={receiver.disconnect}
          />
        )}
        <IconButton
          icon="settings"
          label={t('actions.settings', { name })}
          onPress={() => editProfile(profile)}
        />
        <IconButton
          icon="delete-outline"
          label={t('actions.forget', { name })}
          onPress={() => forgetProfile(profile)}
        />
      </Row>
    </Card>
  );
}
