import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontFamilies, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Field, type FieldProps, InputFrame, useInputStyles } from './Field';
import { useReturnKeyProps } from './Form';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  isFlexible,
  unit,
  style,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const inputStyles = useInputStyles();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  const returnKeyProps = useReturnKeyProps(inputRef, inputProps);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} isFlexible={isFlexible}>
      <InputFrame isInvalid={Boolean(errorMessage)}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoCapitalize="none"
          placeholderTextColor={palette.mutedText}
          {...returnKeyProps}
          {...inputProps}
          style={[inputStyles.input, inputProps.multiline && styles.multiline, style]}
        />
        {unit ? (
          <Text color="mutedText" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </InputFrame>
    </Field>
  );
}

/** The decimal keypads of iOS and of mobile browsers have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

/** Holds the text as typed; `parseDecimal` or `createNumberInputSchema` turns it into a number. */
export function NumberField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      keyboardType={SIGNED_KEYBOARD_TYPE}
      autoCorrect={false}
      selectTextOnFocus
      style={styles.number}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  unit: { paddingLeft: spacing.xs, paddingRight: spacing.md },
  number: { fontFamily: fontFamilies.numeric, fontSize: 18 },
});
