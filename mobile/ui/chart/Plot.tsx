import { Fragment, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { colors, fonts } from '../theme';
import { Axes, BASELINE, type DrawingProps } from './Axes';
import type { Frame } from './frame';
import { centreWithin } from './labels';
import type { Line, Point } from './model';
import { arrowAt, pathsOf } from './paths';
import { strokeProps } from './Swatch';

function Curve({ line, frame, signed }: { line: Line; frame: Frame; signed?: boolean }) {
  const gradient = `shade${useId().replace(/\W/g, '')}`;
  const { stroke, shade, dots } = pathsOf(line, frame, signed ? frame.y(0) : frame.bottom);
  const color = colors[line.color];
  return (
    <>
      {line.lead && (
        <>
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={signed ? 0.12 : 0.18} />
              <Stop offset="1" stopColor={color} stopOpacity={signed ? 0.12 : 0} />
            </LinearGradient>
          </Defs>
          <Path d={shade} fill={`url(#${gradient})`} />
        </>
      )}
      {!!stroke && <Path testID="chart-line" d={stroke} {...strokeProps(line)} />}
      {!!dots && (
        <Path
          testID="chart-dots"
          d={dots}
          fill={color}
          stroke={line.shape === 'marks' ? colors.page : color}
        />
      )}
    </>
  );
}

/** The lead line's high above its peak, and its low under its trough. */
function Extremes<P extends Point>({ content, frame, wording }: DrawingProps<P>) {
  const color = content.lines.find(({ lead }) => lead)?.color ?? 'body';
  const { extremes, x, y, right, fontSize } = frame;
  if (content.compact || !extremes || extremes.high === extremes.low) return null;

  return [extremes.high, extremes.low].map(({ time, cents }, isLow) => {
    const text = wording.price(cents);
    const props = {
      x: centreWithin(text, x(time), right - 2, fontSize),
      y: y(cents) + fontSize * (BASELINE + (isLow ? 0.9 : -0.9)),
      fontSize,
      fontFamily: fonts.semibold,
      textAnchor: 'middle',
    } as const;
    return (
      <Fragment key={isLow}>
        {/* A white outline keeps it readable over another line. */}
        <Text {...props} stroke={colors.page} strokeWidth={4} strokeLinejoin="round">
          {text}
        </Text>
        <Text {...props} fill={colors[color]}>
          {text}
        </Text>
      </Fragment>
    );
  });
}

const layerOf = ({ lead, shape }: Line) => (shape === 'marks' ? 2 : lead ? 1 : 0);

/** Everything that stays still while the crosshair moves. */
export function Plot<P extends Point>(props: DrawingProps<P>) {
  const { lines, levels = [], dividers = [], signed } = props.content;
  const { width, height, right, bottom, x, y } = props.frame;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Axes {...props} />
      {dividers.length > 0 && (
        <Path
          testID="chart-dividers"
          d={dividers.map((time) => arrowAt(x(time), bottom + 1, -1)).join('')}
          fill={colors.muted}
        />
      )}
      {[...lines]
        .sort((a, b) => layerOf(a) - layerOf(b))
        .map((line) => (
          <Curve key={line.label} line={line} frame={props.frame} signed={signed} />
        ))}
      {levels
        .filter(({ cents }) => y(cents) >= 0 && y(cents) <= bottom)
        .map((level) => (
          <Path key={level.label} d={`M0 ${y(level.cents)}H${right}`} {...strokeProps(level)} />
        ))}
      <Extremes {...props} />
    </Svg>
  );
}
