import { View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';
import { Card } from '../Card';
import { Placeholder } from './Placeholder';

export function CardsPlaceholder({ count = 3 }: { count?: number }) {
  return (
    <View className="shrink gap-3 overflow-hidden px-4 py-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Placeholder height={76}>
            <Circle cx={24} cy={24} r={24} />
            <Rect x={60} y={6} width="45%" height={14} rx={7} />
            <Rect x={60} y={30} width="30%" height={12} rx={6} />
            <Rect x={0} y={64} width="100%" height={12} rx={6} />
          </Placeholder>
        </Card>
      ))}
    </View>
  );
}
