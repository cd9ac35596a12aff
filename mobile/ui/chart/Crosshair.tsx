import { useEffect, useMemo, useState } from 'react';
import type { DrawingProps } from './Axes';
import type { Point } from './model';
import { type Reader, readerOf } from './reading';
import { Readout } from './Readout';
import { clamp } from './scales';
import { ScrubArea } from './ScrubArea';
import { spoken } from './wording';

const LINGER_MS = 5000;
/** In pixels. */
const PULL_OF_A_MARK = 8;

/** Holds the time being read, so that a move draws this again and never the lines. */
export function Crosshair<P extends Point>({ content, frame, wording }: DrawingProps<P>) {
  const { label, lines } = content;
  const [picked, setPicked] = useState<number>();
  const [lifted, setLifted] = useState(false);
  // Sorting every line's times waits for the first touch, and so costs the first paint nothing.
  const reader = useMemo(() => lazily(() => readerOf(lines)), [lines]);

  useEffect(() => {
    const timer = lifted ? setTimeout(() => setPicked(undefined), LINGER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [lifted]);

  function pick(time: number | undefined) {
    setPicked(time);
    setLifted(false);
  }

  function point(x: number) {
    const time = frame.timeAt(x);
    pick(reader().nearest(time, frame.timeAt(x + PULL_OF_A_MARK) - time));
  }

  // New prices can take away the one that was being read.
  const time = picked === undefined ? undefined : reader().nearest(picked, 0);

  function step(count: number) {
    const { stops, indexOf } = reader();
    const from = time === undefined ? stops.length : indexOf(time);
    pick(stops[clamp(from + count, 0, stops.length - 1)]);
  }

  const reading =
    time === undefined
      ? null
      : { time, description: wording.describe(time, reader().readAt(time)) };
  const { from, to } = frame.span;
  const value = {
    text: reading ? spoken(reading.description) : lastPrices(),
    now: Math.round((100 * ((time ?? to) - from)) / (to - from)),
  };

  function lastPrices() {
    return lines
      .flatMap(({ label, points }) =>
        points.slice(-1).map(({ cents }) => `${label} ${wording.price(cents)}`),
      )
      .join('; ');
  }

  return (
    <ScrubArea
      label={label}
      value={value}
      onPoint={point}
      onStep={step}
      onLift={() => setLifted(true)}
      onClear={() => pick(undefined)}
    >
      {reading && <Readout {...reading} frame={frame} />}
    </ScrubArea>
  );
}

function lazily<P extends Point>(create: () => Reader<P>): () => Reader<P> {
  let reader: Reader<P> | undefined;
  return () => (reader ??= create());
}
