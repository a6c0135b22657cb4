import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useNotifications } from '@/hooks/useNotifications';
import { Button, Text } from '../ui';

/** A page cannot open the browser's settings, so there this says where they are. */
export function DeviceSettingsButton({ isCentered }: { isCentered?: boolean }): ReactElement {
  const { t } = useTranslation(['receiver', 'common']);
  const { showError } = useNotifications();
  if (Platform.OS === 'web')
    return (
      <Text variant="secondary" color="mutedText" style={isCentered && { textAlign: 'center' }}>
        {t('browser.permissionHint')}
      </Text>
    );
  return (
    <Button
      variant="secondary"
      icon="settings"
      label={t('common:actions.openSettings')}
      onPress={() => Linking.openSettings().catch(showError)}
    />
  );
}
