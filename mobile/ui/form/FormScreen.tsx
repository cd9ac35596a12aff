import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Header } from '../Header';
import { FieldScrollView, OnKeyboard } from '../phone-input';
import { Screen } from '../Screen';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

/** A scrolling body that keeps the focused field above the keyboard. */
export function FormBody({ children }: PropsWithChildren) {
  return (
    <FieldScrollView>
      <View className="grow gap-4 px-6 pb-6 pt-2">{children}</View>
    </FieldScrollView>
  );
}

interface Props<Values extends FieldValues, Output, Saved> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Throws to show a failure; returns false to stay, as when a confirmation is declined. */
  save: (values: Output) => Promise<Saved | false>;
  /** By default the screen closes. */
  onSaved?: (saved: Saved) => void;
  saveLabel?: string;
  needsConnection?: boolean;
  back?: boolean;
  action?: ReactNode;
  /** Below the fields, such as a delete button. `close` leaves without asking. */
  footer?: (close: () => void) => ReactNode;
}

/** Its children can reach the form with `useFormContext`. */
export function FormScreen<Values extends FieldValues, Output, Saved>(
  props: Props<Values, Output, Saved>,
) {
  const {
    title,
    subtitle,
    back,
    action,
    form,
    save,
    onSaved,
    saveLabel,
    needsConnection,
    footer,
    children,
  } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stopAsking = useLeaveGuard(form.formState.isDirty);

  function close() {
    stopAsking();
    if (navigation.isFocused()) navigation.goBack();
  }

  const { submit, busy, summary } = useSubmit(form, async (values) => {
    const saved = await save(values);
    if (saved === false) return;
    stopAsking();
    (onSaved ?? close)(saved);
  });

  return (
    <Screen>
      <Header title={title} subtitle={subtitle} back={back} action={action} />
      <FormBody>
        <FormProvider {...form}>{children}</FormProvider>
        {footer?.(close)}
      </FormBody>
      <OnKeyboard>
        <View className="gap-2 border-t border-line bg-page px-6 py-3">
          {!!summary && (
            <ScrollView className="max-h-40 grow-0">
              <Banner tone="red" message={summary} />
            </ScrollView>
          )}
          <Button
            label={saveLabel ?? t('save')}
            busy={busy}
            needsConnection={needsConnection}
            onPress={submit}
          />
        </View>
      </OnKeyboard>
    </Screen>
  );
}
