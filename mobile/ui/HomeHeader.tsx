import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { BAR_TEXT_SCALE } from './theme';
import { Touchable } from './Touchable';
import { useSharedNavigation } from '@/app/navigation';
import { useIsOnline } from '@/services/connection';
import { useProfile } from '@/store/store';

/** The top of each role's first tab. The avatar opens the profile; children are round actions. */
export function HomeHeader({ subtitle, children }: PropsWithChildren<{ subtitle?: string }>) {
  const { t } = useTranslation();
  const navigation = useSharedNavigation();
  const { displayName } = useProfile();
  const online = useIsOnline();

  return (
    <View className="flex-row items-center py-3 pl-4 pr-3.5">
      <Touchable aria-label={t('openProfile')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={displayName} />
        <View
          className={`absolute bottom-0 right-0 h-3.5 w-3.5 rounded-full border-2 border-page ${online ? 'bg-barActive' : 'bg-muted'}`}
        />
      </Touchable>
      <View className="flex-1 px-3">
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {t('greeting', { name: displayName })}
        </Text>
        {!!subtitle && (
          <Text
            variant="small"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
