import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '@/theme/metrics';
import { IconButton, Row } from '../ui';

export function AttachmentPreview({
  jpeg,
  onRemove,
}: {
  jpeg: Uint8Array;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation('chat');
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}` }), [jpeg]);
  return (
    <Row>
      <Image source={source} accessibilityLabel={t('image')} cachePolicy="none" style={styles.image} />
      <IconButton icon="close" label={t('removeImage')} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({ image: { width: 80, height: 60, borderRadius: radii.chip } });
