import type { PropsWithChildren, ReactElement } from 'react';
import { CONTROL_HEIGHT, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
}

/** The label above an input and the error or hint below it. */
export function Field({
  label,
  hint,
  errorMessage,
  isFlexible,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="secondary" color="mutedText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useInputStyles = createStylesHook((palette) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.danger, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    fontSize: 16,
    color: palette.text,
  },
}));
