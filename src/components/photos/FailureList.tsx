import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateError } from '@/i18n/messages';
import type { FileFailure } from '@/services/photos/storePhotos';
import { ListRow } from '../ui';

export function FailureList({ failures }: { failures: FileFailure[] }): ReactElement {
  const { i18n } = useTranslation();
  return (
    <View>
      {failures.map(({ name, error }, index) => (
        <ListRow
          key={index}
          icon="error-outline"
          iconColor="danger"
          title={name}
          description={translateError(i18n, error)}
        />
      ))}
    </View>
  );
}
