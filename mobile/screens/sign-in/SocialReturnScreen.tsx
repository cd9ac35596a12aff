import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSignInNavigation } from '@/app/navigation';
import { errorText } from '@/i18n/problems';
import { finishSocialSignIn, type SocialOutcome } from '@/services/social-sign-in';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { colors } from '@/ui/theme';

export function SocialReturnScreen({ ticket, problem }: SocialOutcome) {
  const { t } = useTranslation();
  const navigation = useSignInNavigation();
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    finishSocialSignIn({ ticket, problem }).catch((error) => setFailure(errorText(error)));
  }, [ticket, problem]);

  return (
    <Screen>
      {failure ? (
        <EmptyState picture="failed" message={failure}>
          <Button label={t('back')} onPress={() => navigation.popTo('SignIn')} />
        </EmptyState>
      ) : (
        <ActivityIndicator
          aria-label={t('loading')}
          size="large"
          color={colors.teal}
          className="flex-1"
        />
      )}
    </Screen>
  );
}
