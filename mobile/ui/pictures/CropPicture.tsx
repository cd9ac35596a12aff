import type { CropType } from '@cropprice/core/crop-types';
import { memo, type ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { type ColorName, colors } from '../theme';

const stroke = (d: string, color: ColorName, width = 1.6) => (
  <Path d={d} stroke={colors[color]} strokeWidth={width} strokeLinecap="round" fill="none" />
);
const leaf = (d: string) => <Path d={d} fill={colors.barActive} />;
const dots = (points: [number, number][], radius: number, color: ColorName) =>
  points.map(([x, y]) => (
    <Circle key={`${x} ${y}`} cx={x} cy={y} r={radius} fill={colors[color]} />
  ));

/** An ear of grain, upright in a 48-unit square. */
export function Ear({ color, awn = 0 }: { color: ColorName; awn?: number }) {
  return (
    <G>
      {stroke('M24 42V16', 'grainDeep')}
      {[33, 27, 21].map((y) => (
        <G key={y}>
          {awn > 0 && stroke(`M18 ${y - 6}l-3 ${-awn}M30 ${y - 6}l3 ${-awn}`, 'grainDeep', 0.8)}
          <Path
            d={`M23.4 ${y}c-4.5-.5-6.4-3.5-6.4-7 4 .5 6.4 3 6.4 7ZM24.6 ${y}c4.5-.5 6.4-3.5 6.4-7-4 .5-6.4 3-6.4 7Z`}
            fill={colors[color]}
          />
        </G>
      ))}
      <Path d="M24 17c-3.4-3-3-7 0-10 3 3 3.4 7 0 10Z" fill={colors[color]} />
    </G>
  );
}

const blossom = (x: number, y: number) => (
  <G key={x}>
    {dots(
      [
        [x - 2.6, y],
        [x + 2.6, y],
        [x, y - 2.6],
        [x, y + 2.6],
      ],
      2.4,
      'grain',
    )}
    {dots([[x, y]], 1.2, 'grainDeep')}
  </G>
);

const drawings: Record<CropType, { ground: ColorName; drawing: ReactNode }> = {
  wheat: { ground: 'amberTint', drawing: <Ear color="grainDeep" /> },
  durum: { ground: 'amberTint', drawing: <Ear color="rust" awn={7} /> },
  barley: {
    ground: 'greenTint',
    drawing: (
      <G transform="rotate(28 24 26)">
        <Ear color="grainDeep" awn={10} />
      </G>
    ),
  },
  corn: {
    ground: 'greenTint',
    drawing: (
      <>
        <Ellipse cx={24} cy={22} rx={6.5} ry={14} fill={colors.grain} />
        {stroke('M22 10v22M26 10v22M19 15h10M18 20h12M18 25h12', 'grainDeep', 0.7)}
        {leaf('M24 41c-8-2-11-10-12-19 7 3 11 9 12 19ZM24 41c8-2 11-10 12-19-7 3-11 9-12 19Z')}
      </>
    ),
  },
  rapeseed: {
    ground: 'blueTint',
    drawing: (
      <>
        {stroke('M24 42V15M24 33l-8-10M24 31l8-9', 'barActive')}
        {leaf('M24 39c1-5 5-7 10-7-1 5-5 7-10 7Z')}
        {[blossom(24, 13), blossom(15, 22), blossom(33, 21)]}
      </>
    ),
  },
  sunflower: {
    ground: 'tint',
    drawing: (
      <>
        {Array.from({ length: 12 }, (_, petal) => (
          <Ellipse
            key={petal}
            cx={24}
            cy={13}
            rx={2.8}
            ry={5.5}
            fill={colors.grain}
            transform={`rotate(${petal * 30} 24 24)`}
          />
        ))}
        {dots([[24, 24]], 7.5, 'soil')}
        {dots(
          [
            [22, 22],
            [26.5, 23],
            [23.5, 26.5],
          ],
          0.9,
          'grainDeep',
        )}
      </>
    ),
  },
  sorghum: {
    ground: 'redTint',
    drawing: (
      <>
        {stroke('M24 42V26', 'barActive')}
        {leaf('M24 40c-5 0-9-3-11-8 6 0 10 3 11 8Z')}
        {dots(
          [
            [24, 9.5],
            [21.5, 14],
            [26.5, 14],
            [19, 18.5],
            [24, 18.5],
            [29, 18.5],
            [19, 23.5],
            [24, 23.5],
            [29, 23.5],
            [21.5, 28],
            [26.5, 28],
          ],
          2.3,
          'rust',
        )}
      </>
    ),
  },
};

export const CropPicture = memo(function CropPicture({
  cropType,
  size = 48,
}: {
  cropType: CropType;
  size?: number;
}) {
  const { ground, drawing } = drawings[cropType];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={24} cy={24} r={24} fill={colors[ground]} />
      {drawing}
    </Svg>
  );
});
