import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { NumberField, TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

function useFieldProps<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Input, Output>): TextFieldProps {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return { ...props, ref, value, onChangeText: onChange, onBlur, errorMessage: fieldState.error?.message };
}

export function FormTextField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactElement {
  return <TextField {...useFieldProps(props)} />;
}

export function FormNumberField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactElement {
  return <NumberField {...useFieldProps(props)} />;
}
