// SVG path data. Each is one string however many points it has, as elements are what costs.
import { splitAtGaps, thin } from '@cropprice/core/market/shape';
import type { Line, Point } from './model';
import type { Scale } from './scales';

interface Scales {
  x: Scale;
  y: Scale;
}

export interface LinePaths {
  stroke: string;
  /** The area under the stroke. */
  shade: string;
  /** Marked points, and those that stand alone and so draw no stroke. */
  dots: string;
}

const DOT_RADIUS = 3;
const DIAMOND_RADIUS = 6;
/** A line of so few prices shows each of them. */
const FEW_POINTS = 8;

const tenths = (value: number) => Math.round(value * 10) / 10;

const dotAt = (x: number, y: number, r = DOT_RADIUS) =>
  `M${tenths(x - r)} ${tenths(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export const diamondAt = (x: number, y: number, r = DIAMOND_RADIUS) =>
  `M${tenths(x)} ${tenths(y - r)}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`;

/** A small triangle whose tip is at the given place, pointing up (-1) or down (1). */
export const arrowAt = (x: number, y: number, direction: number) =>
  `M${tenths(x)} ${tenths(y)}l3.5 ${-5 * direction}h-7z`;

export const runsOf = <P extends Point>({ shape = 'line', points }: Line<P>) =>
  shape === 'line' ? splitAtGaps(points) : [points];

function strokeOf(run: readonly Point[], { x, y }: Scales, stepped: boolean): string {
  let path = '';
  for (const { time, cents } of run) {
    const left = tenths(x(time));
    const top = tenths(y(cents));
    path += !path ? `M${left} ${top}` : stepped ? `H${left}V${top}` : `L${left} ${top}`;
  }
  return path;
}

/** `floor` is where the shade ends. A run keeps about one point per pixel, with its extremes. */
export function pathsOf(line: Line, scales: Scales, floor: number): LinePaths {
  const { x, y } = scales;
  const { shape = 'line', points } = line;
  const paths = { stroke: '', shade: '', dots: '' };
  const mark = (marked: readonly Point[], draw: typeof dotAt) =>
    marked.map(({ time, cents }) => draw(x(time), y(cents))).join('');
  if (shape === 'marks') return { ...paths, dots: mark(points, diamondAt) };

  for (const run of runsOf(line)) {
    const [first, last] = [run[0], run.at(-1)];
    if (!first || !last) continue;
    if (shape === 'dots' || run.length === 1 || points.length <= FEW_POINTS) {
      paths.dots += mark(run, dotAt);
    }
    const [left, right] = [tenths(x(first.time)), tenths(x(last.time))];
    const stroke = strokeOf(
      thin(run, Math.max(right - left, FEW_POINTS)),
      scales,
      shape === 'steps',
    );
    paths.stroke += stroke;
    paths.shade += `${stroke}V${tenths(floor)}H${left}z`;
  }
  if (line.tagged) paths.dots += mark(points.slice(-1), dotAt);
  return paths;
}
