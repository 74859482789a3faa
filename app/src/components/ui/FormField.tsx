import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends ComponentProps<typeof TextField> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  invalidMessage: string;
}

/** A `TextField` that is bound to one text of a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
    />
  );
}
