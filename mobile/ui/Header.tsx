import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { BAR_TEXT_SCALE } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  /** False on a main tab. */
  back?: boolean;
  action?: ReactNode;
}

export function Header({ title, subtitle, back = true, action }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-3.5 py-2">
      <View className="min-w-12">
        {back && (
          <IconButton icon="chevron-left" label={t('back')} onPress={() => navigation.goBack()} />
        )}
      </View>
      <View className="flex-1">
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-center"
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-12 flex-row items-center justify-end">{action}</View>
    </View>
  );
}
