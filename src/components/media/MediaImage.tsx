import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { translateError } from '@/i18n/messages';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Column, Icon, Text } from '../ui';

interface MediaImageProps {
  path: string;
  /** The accessible name. */
  label: string;
  /** `contain` also keeps the full resolution, for use in a ZoomableView. */
  fit: 'cover' | 'contain';
}

/** A stored image that fills its parent, with its loading and error states. */
export function MediaImage({ path, label, fit }: MediaImageProps): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const { uri, error } = useMediaUri(path);
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        contentFit={fit}
        allowDownscaling={fit === 'cover'}
        cachePolicy="none"
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Column gap="xs" align="center" justify="center" style={[StyleSheet.absoluteFill, styles.status]}>
      {error === undefined ? (
        <ActivityIndicator aria-label={t('loading')} color={palette.accent} />
      ) : (
        <>
          <Icon name="cloud-off" color="mutedText" />
          <Text variant="caption" color="mutedText" style={styles.message}>
            {translateError(i18n, error)}
          </Text>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.sm },
  message: { textAlign: 'center' },
});
