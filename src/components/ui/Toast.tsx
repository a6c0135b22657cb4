import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, radii, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SEVERITY_APPEARANCE } from './severity';
import { Row } from './Stack';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 3_000;

export interface ToastContent {
  message: string;
  isError: boolean;
}

/** Drawn over the title, because the map's rails and the accuracy badge must stay clear. */
export function Toast({ toast, onClose }: { toast: ToastContent; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { icon, content, fill } = SEVERITY_APPEARANCE[toast.isError ? 'danger' : 'success'];

  useEffect(() => {
    if (toast.isError) return undefined;
    const timer = setTimeout(onClose, SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onClose]);

  return (
    <View
      style={[
        styles.container,
        { top: top + spacing.xs },
        toast.isError ? styles.interactive : styles.passive,
      ]}
    >
      <Row
        testID="toast"
        role={toast.isError ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.toast, { backgroundColor: palette[fill], borderColor: palette[content] }]}
      >
        <Icon name={icon} size={20} color={content} />
        <Text variant="label" style={styles.message}>
          {toast.message}
        </Text>
        {toast.isError && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1, maxWidth: 460 },
});
