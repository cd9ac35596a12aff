import { Rect } from 'react-native-svg';
import { useChartHeight } from './history/useChartHeight';
import { Placeholder } from '@/ui/placeholders/Placeholder';

export function ChartPlaceholder() {
  const height = useChartHeight();
  return (
    <Placeholder height={height}>
      <Rect width="100%" height={height} rx={16} />
    </Placeholder>
  );
}

/** The pills and prices, and the chart under them. */
export function MarketPlaceholder() {
  const height = useChartHeight();
  return (
    <Placeholder height={height + 224}>
      <Rect width="49%" height={48} rx={24} />
      <Rect x="51%" width="49%" height={48} rx={24} />
      <Rect y={58} width="38%" height={28} rx={8} />
      <Rect x="51%" y={64} width="30%" height={22} rx={8} />
      <Rect y={96} width="26%" height={14} rx={7} />
      <Rect y={168} width="100%" height={height} rx={16} />
      <Rect y={height + 176} width="100%" height={48} rx={24} />
    </Placeholder>
  );
}
