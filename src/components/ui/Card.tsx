import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title?: string;
  /** At the end of the title row. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A titled group without a frame. */
export function Section({ title, actions, style, testID, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={style} testID={testID}>
      {title ? (
        <Row>
          <Text role="heading" aria-level={2} variant="heading" style={{ flex: 1 }}>
            {title}
          </Text>
          {actions}
        </Row>
      ) : null}
      {children}
    </Column>
  );
}

export function Card({ style, ...props }: SectionProps): ReactElement {
  const styles = useCardStyles();
  return <Section {...props} style={[styles.card, style]} />;
}

export const useCardStyles = createStylesHook((palette) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
