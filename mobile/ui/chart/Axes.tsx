import { Fragment } from 'react';
import { Path, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '../theme';
import type { Frame } from './frame';
import { placePriceTicks, placeTags, placeTimeTicks, tagHeight } from './labels';
import type { ChartContent, Point } from './model';
import { arrowAt } from './paths';
import type { Wording } from './wording';

export interface DrawingProps<P extends Point> {
  content: ChartContent<P>;
  frame: Frame;
  wording: Wording<P>;
}

/** From a line of text's middle to its baseline, in ems. */
export const BASELINE = 0.36;

const rule = (y: number, right: number) => `M0 ${Math.round(y) + 0.5}H${right}`;

/** The grid, both axes' labels, and the tags on the price axis. */
export function Axes<P extends Point>({ content, frame, wording }: DrawingProps<P>) {
  const { width, height, right, bottom, fontSize } = frame;
  const tags = placeTags(content, frame);
  const priceTicks = placePriceTicks(frame, tags);
  const whole = priceTicks.every(({ cents }) => cents % 100 === 0);
  const axisX = (right + width) / 2;
  const text = { fontSize, textAnchor: 'middle' } as const;
  const tickText = { ...text, fontFamily: fonts.regular, fill: colors.muted };

  return (
    <>
      <Path
        d={[bottom, ...priceTicks.map(({ y }) => y)].map((y) => rule(y, right)).join('')}
        stroke={colors.line}
      />
      {content.signed && <Path d={rule(frame.y(0), right)} stroke={colors.muted} />}
      {priceTicks.map(
        ({ cents, y, labelled }) =>
          labelled && (
            <Text key={cents} {...tickText} x={axisX} y={y + fontSize * BASELINE}>
              {wording.priceTick(cents, whole)}
            </Text>
          ),
      )}
      {placeTimeTicks(content, frame, wording.timeTick).map(({ label, x }) => (
        <Text key={x} {...tickText} x={x} y={height - fontSize * BASELINE}>
          {label}
        </Text>
      ))}
      {tags.map(({ cents, color, y, beyond }) => (
        <Fragment key={y}>
          <Rect
            x={right}
            y={y - tagHeight(frame) / 2}
            width={width - right}
            height={tagHeight(frame)}
            rx={4}
            fill={colors[color]}
          />
          {beyond !== 0 && (
            <Path d={arrowAt(right - 7, y + 3 * beyond, beyond)} fill={colors[color]} />
          )}
          <Text
            {...text}
            x={axisX}
            y={y + fontSize * BASELINE}
            fontFamily={fonts.semibold}
            fill={colors.page}
          >
            {wording.price(cents)}
          </Text>
        </Fragment>
      ))}
    </>
  );
}
