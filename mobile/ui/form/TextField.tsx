import type { FieldValues } from 'react-hook-form';
import { Field, type FieldProps, useField } from './Field';
import { Input, type InputProps } from './Input';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputProps;

export function TextField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, hint, optional, ...input } = props;
  const { field, error } = useField(props);
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={input.label} hint={hint} optional={optional} error={error}>
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
        error={!!error || input.error}
      />
    </Field>
  );
}

/** Holds text, which the form's schema reads with core's `typedNumber`. */
export function NumberField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  return <TextField inputMode="decimal" autoComplete="off" maxLength={20} {...props} />;
}
