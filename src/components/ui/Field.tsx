import { type KeyboardEvent, type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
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

/** The border around a text input and its adornments. It shows the focus in place of the input. */
export function InputFrame({
  isInvalid,
  style,
  children,
}: PropsWithChildren<{ isInvalid?: boolean; style?: ViewStyle }>): ReactElement {
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isComposingRef = useRef(false);
  // A browser dialog closes when Escape is released, also if that key only cancelled a kana-kanji conversion.
  const compositionHandlers = {
    onKeyDownCapture: ({ nativeEvent }: KeyboardEvent) => (isComposingRef.current = nativeEvent.isComposing),
    onKeyUp: (event: KeyboardEvent) => isComposingRef.current && event.stopPropagation(),
  };
  return (
    <View
      {...(Platform.OS === 'web' && compositionHandlers)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}
    >
      {children}
    </View>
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
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1, outlineColor: palette.accent },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: 16,
    color: palette.text,
  },
}));
