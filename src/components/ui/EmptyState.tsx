import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <Icon name={icon} size={48} color="mutedText" />
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" color="mutedText" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Column align="center" justify="center" style={styles.container}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={palette.accent} />
      {message ? (
        <Text variant="secondary" color="mutedText" style={styles.text}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.xl },
  text: { maxWidth: 420, textAlign: 'center', ...Platform.select({ web: { textWrap: 'balance' } }) },
});
