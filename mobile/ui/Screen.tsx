import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, useContext } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A white page, clear of the system's bars, and centred on a wide window. */
export function Screen({ wide, children }: PropsWithChildren<{ wide?: boolean }>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingBottom: aboveTabBar ? 0 : bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <View className={`w-full flex-1 self-center ${wide ? 'max-w-5xl' : 'max-w-2xl'}`}>
        {children}
      </View>
    </View>
  );
}

/** The part of a page that scrolls, with the usual gutter and spacing. */
export function ScrollBody(props: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerClassName="grow gap-3 px-4 pb-8 pt-2"
      {...props}
    />
  );
}
