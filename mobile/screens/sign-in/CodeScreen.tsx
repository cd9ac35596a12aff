import { CODE_LENGTH } from '@cropprice/core/accounts/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeBoxes } from './CodeBoxes';
import { ResendButton } from './ResendButton';
import { errorText } from '@/i18n/problems';
import { signIn } from '@/services/session';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { FormBody } from '@/ui/form/FormScreen';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function CodeScreen({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);
  const check = useMutation({
    mutationFn: (typed: string) => signIn('/auth/session', { email, code: typed }),
  });

  function onChange(typed: string) {
    if (typed === code || check.isPending) return;
    setCode(typed);
    check.reset();
    if (typed.length === CODE_LENGTH) check.mutate(typed);
  }

  function startOver() {
    setCode('');
    setResent(true);
    check.reset();
  }

  return (
    <Screen>
      <Header title={t('code.title')} />
      <FormBody>
        <View className="w-full max-w-sm gap-5 self-center pt-4">
          <View role="status" className="gap-0.5">
            <Text color="muted" className="text-center">
              {t(resent ? 'code.resentTo' : 'code.sentTo')}
            </Text>
            <Text variant="label" className="text-center">
              {email}
            </Text>
          </View>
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
          <ResendButton email={email} onSent={startOver} />
        </View>
      </FormBody>
    </Screen>
  );
}
