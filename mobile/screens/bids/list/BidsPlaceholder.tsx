import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { Card } from '@/ui/Card';
import { Placeholder } from '@/ui/placeholders/Placeholder';

export function BidsPlaceholder() {
  return (
    <View className="gap-3 px-4 pt-2">
      <Placeholder height={116}>
        {[0, 1, 2, 3].map((chip) => (
          <Rect key={chip} x={chip * 92} y={0} width={84} height={42} rx={21} />
        ))}
        {[0, 1, 2].map((chip) => (
          <Rect key={chip} x={chip * 104} y={50} width={96} height={40} rx={20} />
        ))}
      </Placeholder>
      {[0, 1, 2].map((row) => (
        <Card key={row}>
          <Placeholder height={68}>
            <Rect x={0} y={0} width="55%" height={14} rx={7} />
            <Rect x={0} y={26} width="36%" height={22} rx={8} />
            <Rect x={0} y={56} width="28%" height={12} rx={6} />
            <Rect x="76%" y={32} width="24%" height={12} rx={6} />
            <Rect x="68%" y={54} width="32%" height={12} rx={6} />
          </Placeholder>
        </Card>
      ))}
    </View>
  );
}
