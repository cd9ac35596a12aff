import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name }: { name: string }) {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-full bg-tint" aria-hidden>
      <Text variant="title" color="teal" maxFontSizeMultiplier={1.3}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
