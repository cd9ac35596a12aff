import type { Day } from '@cropprice/core/dates';
import { lazy, Suspense, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Spinner } from '../Spinner';
import { Field, type FieldProps, useField } from './Field';
import { PickerButton } from './PickerButton';
import { useFormat } from '@/i18n/format';

const DayCalendar = lazy(() => import('./DayCalendar'));

/** Holds a `YYYY-MM-DD` day, or null. An optional one can be cleared. */
export function DateField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, error } = useField(props);
  const { ref } = field;
  const [open, setOpen] = useState(false);
  const day = field.value as Day | null;

  function pick(picked: Day | null) {
    setOpen(false);
    field.onChange(picked);
  }

  return (
    <Field {...props} error={error}>
      <PickerButton
        ref={ref}
        label={props.label}
        text={day ? format.day(day) : undefined}
        icon="calendar"
        invalid={!!error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={props.label} onClose={() => setOpen(false)}>
          <View className="h-[440px] shrink px-2">
            <Suspense fallback={<Spinner />}>
              <DayCalendar value={day} onPick={pick} />
            </Suspense>
          </View>
          {props.optional && !!day && (
            <Button look="link" label={t('clear')} onPress={() => pick(null)} />
          )}
        </Sheet>
      )}
    </Field>
  );
}
