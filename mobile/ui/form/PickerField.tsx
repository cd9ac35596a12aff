import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChip } from '../ChoiceChip';
import { type Option, PickerSheet } from '../PickerSheet';
import { Field, type FieldProps, useField } from './Field';
import { PickerButton } from './PickerButton';

type Props<Values extends FieldValues, Output, Value> = FieldProps<Values, Output> & {
  options: readonly Option<Value>[];
  /** Runs after the value is set, for fields that depend on it. */
  onPicked?: (value: Value) => void;
};

/** Opens a sheet, which can be searched when the list is long. */
export function PickerField<Values extends FieldValues, Output, Value>(
  props: Props<Values, Output, Value>,
) {
  const { label, options, onPicked } = props;
  const { field, error } = useField(props);
  const { ref } = field;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === field.value);
  return (
    <Field {...props} error={error}>
      <PickerButton
        ref={ref}
        label={label}
        text={chosen?.label}
        picture={chosen?.picture}
        invalid={!!error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={label}
          options={options}
          value={chosen?.value}
          onClose={() => setOpen(false)}
          onPick={(value) => {
            field.onChange(value);
            onPicked?.(value);
          }}
        />
      )}
    </Field>
  );
}

/** A few options, all in sight. */
export function ChoiceField<Values extends FieldValues, Output, Value>(
  props: Props<Values, Output, Value>,
) {
  const { field, error } = useField(props);
  return (
    <Field {...props} error={error}>
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-x-2">
        {props.options.map(({ value, label }) => (
          <ChoiceChip
            key={String(value)}
            label={label}
            selected={value === field.value}
            onPress={() => {
              field.onChange(value);
              props.onPicked?.(value);
            }}
          />
        ))}
      </View>
    </Field>
  );
}
