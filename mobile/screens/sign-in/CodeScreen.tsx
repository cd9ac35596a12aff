import { CODE_LENGTH } from '@cropprice/core/accounts/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeBoxes } from './CodeBoxes';
import { requestCode } from './request-code';
import { errorText } from '@/i18n/problems';
import { signIn } from '@/services/session';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { FormBody } from '@/ui/form/FormScreen';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showError, showToast } from '@/ui/Toast';
import { useNow } from '@/ui/useNow';

const RESEND_AFTER_SECONDS = 30;

function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const now = useNow(1000).getTime();
  const [sentAt, setSentAt] = useState(now);
  const seconds = RESEND_AFTER_SECONDS - Math.max(0, Math.round((now - sentAt) / 1000));
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onError: showError,
    onSuccess() {
      setSentAt(Date.now());
      showToast(t('code.resent'));
    },
  });
  const label = seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend');
  return (
    <Button
      look="link"
      label={label}
      disabled={seconds > 0}
      busy={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}

export function CodeScreen({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const check = useMutation({
    mutationFn: (typed: string) => signIn('/auth/session', { email, code: typed }),
  });

  function onChange(typed: string) {
    if (typed === code || check.isPending) return;
    setCode(typed);
    check.reset();
    if (typed.length === CODE_LENGTH) check.mutate(typed);
  }

  return (
    <Screen>
      <Header title={t('code.title')} />
      <FormBody>
        <View className="w-full max-w-sm gap-5 self-center pt-4">
          <Text color="muted" className="text-center">
            {t('code.sentTo', { email })}
          </Text>
          <CodeBoxes
            label={t('code.label')}
            code={code}
            invalid={check.isError}
            onChange={onChange}
          />
          {check.isError && <Banner tone="red" message={errorText(check.error)} />}
          <Button
            look="gradient"
            label={t('code.submit')}
            busy={check.isPending}
            disabled={code.length < CODE_LENGTH}
            needsConnection
            onPress={() => check.mutate(code)}
          />
          <ResendButton email={email} />
        </View>
      </FormBody>
    </Screen>
  );
}
