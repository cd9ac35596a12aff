import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';
import type { Look } from './model';
import { diamondAt } from './paths';

const dashes = { long: '6 4', short: '1 4' };

export const strokeProps = ({ color, dash, lead }: Look) =>
  ({
    fill: 'none',
    stroke: colors[color],
    strokeWidth: lead ? 2 : 1.25,
    strokeDasharray: dash && dashes[dash],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  }) as const;

/** A sample of a line, to stand before its name. */
export const Swatch = memo(function Swatch({ look }: { look: Look }) {
  return (
    <Svg width={18} height={12} aria-hidden>
      {look.shape === 'marks' ? (
        <Path d={diamondAt(9, 6, 5)} fill={colors[look.color]} />
      ) : (
        <Path d="M2 6h14" {...strokeProps(look)} strokeWidth={look.lead ? 4 : 2} />
      )}
    </Svg>
  );
});
