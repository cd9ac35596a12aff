import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '@/ui/pictures/Illustration';
import { Text } from '@/ui/Text';

export function Brand({ pictureWidth }: { pictureWidth: number }) {
  const { t } = useTranslation(['common', 'account']);
  return (
    <View className="items-center gap-1">
      <Illustration name="farm" width={pictureWidth} />
      <Text role="heading" variant="hero">
        {t('appName')}
      </Text>
      <Text variant="small" color="muted" className="text-center">
        {t('account:tagline')}
      </Text>
    </View>
  );
}
