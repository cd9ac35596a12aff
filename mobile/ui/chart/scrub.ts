import type { PropsWithChildren } from 'react';

/** The surface over a chart that takes the finger, mouse, keys and screen reader's gestures. */
export interface ScrubProps extends PropsWithChildren {
  label: string;
  /** What is being read, and how far along it is, from 0 to 100. */
  value: { text: string; now: number };
  /** `x` is from the chart's left edge. */
  onPoint: (x: number) => void;
  /** Moves by this many prices. */
  onStep: (count: number) => void;
  /** The finger has lifted, and what it was hiding can now be read. */
  onLift: () => void;
  onClear: () => void;
}
