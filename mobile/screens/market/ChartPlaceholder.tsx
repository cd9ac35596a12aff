import { useWindowDimensions } from 'react-native';
import { Rect } from 'react-native-svg';
import { clamp } from '@/ui/chart/scales';
import { Placeholder } from '@/ui/placeholders/Placeholder';

/** Leaves room for the price above the chart and the ranges below it, on a small phone too. */
export const useChartHeight = () =>
  Math.round(clamp(useWindowDimensions().height * 0.28, 180, 340));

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
