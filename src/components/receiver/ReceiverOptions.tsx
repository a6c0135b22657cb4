import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '@/hooks/useObservable';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { alertSoundPreference } from '@/store/receiver/alertSoundPreference';
import { Button, Card, SwitchRow, Text } from '../ui';
import { DeviceSettingsButton } from './DeviceSettingsButton';

export function AlertSoundCard(): ReactElement {
  const { t } = useTranslation('receiver');
  const [isEnabled, setIsEnabled] = usePreference(alertSoundPreference);
  return (
    <Card title={t('options.title')}>
      <SwitchRow
        label={t('options.alertSound')}
        description={t('options.alertSoundHint')}
        isChecked={isEnabled}
        onChange={setIsEnabled}
      />
    </Card>
  );
}

export function PhoneGpsCard(): ReactElement {
  const { t } = useTranslation('receiver');
  const { location } = useServices();
  const permission = useObservable(location.permission);
  return (
    <Card title={t('phone.title')}>
      <Text variant="secondary" color="mutedText">
        {t(`phone.${permission}`)}
      </Text>
      {permission === 'undetermined' && (
        <Button
          variant="secondary"
          icon="my-location"
          label={t('phone.allow')}
          onPress={location.requestPermission}
        />
      )}
      {permission === 'denied' && <DeviceSettingsButton />}
    </Card>
  );
}
