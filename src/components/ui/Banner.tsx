import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateError } from '@/i18n/messages';
import { radii, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Button } from './Button';
import { Icon } from './Icon';
import { type Severity, SEVERITY_APPEARANCE } from './severity';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface BannerProps {
  severity: Severity;
  title?: string;
  message: string;
  /** Buttons below the message. */
  actions?: ReactNode;
  testID?: string;
}

export function Banner({ severity, title, message, actions, testID }: BannerProps): ReactElement {
  const palette = usePalette();
  const { icon, content, fill } = SEVERITY_APPEARANCE[severity];
  return (
    <Row
      role={severity === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      testID={testID}
      style={[styles.banner, { backgroundColor: palette[fill] }]}
    >
      <Icon name={icon} size={20} color={content} />
      <Column gap="xs" isFlexible>
        {title ? (
          <Text variant="label" color={content}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary">{message}</Text>
        {actions ? <Row canWrap>{actions}</Row> : null}
      </Column>
    </Row>
  );
}

/** Shows the translated `error`, or nothing when it is undefined. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  const { t, i18n } = useTranslation();
  if (error === undefined) return null;
  const retryButton = onRetry && <Button variant="secondary" label={t('actions.retry')} onPress={onRetry} />;
  return <Banner severity="danger" message={translateError(i18n, error)} actions={retryButton} />;
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
});
