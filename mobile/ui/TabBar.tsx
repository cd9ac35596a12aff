import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useKeyboardIsOpen } from './phone-input';
import { Text } from './Text';
import { BAR_TEXT_SCALE, colors } from './theme';
import { Touchable } from './Touchable';

export interface TabItem {
  label: string;
  icon: IconName;
  /** How many things wait there. */
  badge?: number;
  /** More wait than `badge` has counted. */
  badgeIsPartial?: boolean;
}

const LIFT = 12;
const LARGEST_BADGE = 99;

function Tab({
  label,
  icon,
  badge = 0,
  badgeIsPartial,
  active,
  onPress,
}: TabItem & { active: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const more = badgeIsPartial || badge > LARGEST_BADGE;
  const waiting = `${Math.min(badge, LARGEST_BADGE)}${more ? '+' : ''}`;
  const [lift] = useState(() => new Animated.Value(active ? -LIFT : 0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const spring = Animated.spring(lift, {
      toValue: active ? -LIFT : 0,
      friction: 6,
      useNativeDriver,
    });
    spring.start();
    return () => spring.stop();
  }, [active, lift]);

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={badge ? t('tabWithBadge', { label, waiting }) : label}
      onPress={onPress}
      className="max-w-32 flex-1 items-center pb-2"
    >
      <Animated.View
        style={[styles.icon, active && styles.lifted, { transform: [{ translateY: lift }] }]}
      >
        <Icon name={icon} size={22} color={active ? 'page' : 'barText'} />
        {!!badge && (
          <View
            className={`absolute top-0.5 min-w-[18px] items-center rounded-full bg-grain px-1 py-px ${more ? '-right-4' : '-right-1'}`}
          >
            <Text variant="tag" maxFontSizeMultiplier={1.2}>
              {waiting}
            </Text>
          </View>
        )}
      </Animated.View>
      <Text
        variant="tag"
        color={active ? 'page' : 'barText'}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="-mt-2.5"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
  items,
}: BottomTabBarProps & { items: Record<string, TabItem> }) {
  const keyboardIsOpen = useKeyboardIsOpen();
  if (keyboardIsOpen) return null;

  return (
    <View
      role="tablist"
      className="flex-row justify-center rounded-t-3xl bg-bar px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const item = items[name];
        const open = () => navigation.navigate(name, params);
        return item && <Tab key={key} {...item} active={index === state.index} onPress={open} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
  lifted: { backgroundColor: colors.barActive, borderWidth: 3, borderColor: colors.bar },
});
