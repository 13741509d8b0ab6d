import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField } from '../ui/TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'errorMessage'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
