import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '@/domain/AppError';
import { Banner, ErrorBanner } from '../ui';
import { DeviceSettingsButton } from './DeviceSettingsButton';

/** An ErrorBanner that links to the device's settings when the Bluetooth permission is denied. */
export function LinkErrorBanner({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('receiver');
  if (error instanceof AppError && error.code === 'receiver:bluetoothDenied') {
    return (
      <Banner severity="warning" message={t('errors.bluetoothDenied')} actions={<DeviceSettingsButton />} />
    );
  }
  return <ErrorBanner error={error} />;
}
