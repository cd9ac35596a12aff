import { Rect } from 'react-native-svg';
import { Placeholder } from './Placeholder';

const ROW_HEIGHT = 56;
const widths = ['70%', '55%', '80%', '60%'];

/** In place of `MenuRow`s. It has no gutter of its own. */
export function RowsPlaceholder() {
  return (
    <Placeholder height={widths.length * ROW_HEIGHT}>
      {widths.map((width, row) => (
        <Rect key={width} x={0} y={row * ROW_HEIGHT + 20} width={width} height={16} rx={8} />
      ))}
    </Placeholder>
  );
}
