import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { textStyles } from '../theme';
import { Crosshair } from './Crosshair';
import { frameOf, MAX_TEXT_SCALE } from './frame';
import type { ChartContent, Point } from './model';
import { Plot } from './Plot';
import { wordingOf } from './wording';
import { useFormat } from '@/i18n/format';

const PAGE = { gutters: 32, widest: 672 };

interface Props<P extends Point> {
  /** Drawn again when this is a new object, so keep it in a `useMemo`. */
  content: ChartContent<P>;
  height?: number;
}

/** Prices over time, as wide as its parent. Without any point it is blank: say why beside it. */
export function Chart<P extends Point>({ content, height = 200 }: Props<P>) {
  const format = useFormat();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  // Guessing the usual width lets the first frame have the chart in it.
  const width = measured || Math.min(window.width, PAGE.widest) - PAGE.gutters;
  const fontSize = textStyles.caption.fontSize * Math.min(window.fontScale, MAX_TEXT_SCALE);

  const drawing = useMemo(() => {
    const wording = wordingOf(content, format);
    const frame = frameOf(content, { width, height, fontSize }, wording.price);
    if (!frame) return null;
    return (
      <>
        <Plot content={content} frame={frame} wording={wording} />
        <Crosshair content={content} frame={frame} wording={wording} />
      </>
    );
  }, [content, format, width, height, fontSize]);

  return (
    <View
      testID="chart"
      style={{ height }}
      onLayout={({ nativeEvent }) => setMeasured(Math.floor(nativeEvent.layout.width))}
    >
      {drawing}
    </View>
  );
}
