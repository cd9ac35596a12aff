import type { CSSProperties, KeyboardEvent, PointerEvent } from 'react';
import type { ScrubProps } from './scrub';

const stepsByKey: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  PageDown: -20,
  PageUp: 20,
  Home: -Infinity,
  End: Infinity,
};

const style: CSSProperties = {
  position: 'absolute',
  inset: 0,
  cursor: 'crosshair',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  // The browser keeps vertical drags and pinches, and cancels the pointer when it takes one.
  touchAction: 'pan-y pinch-zoom',
  // A layer of its own, so that the lines under it are not painted again.
  willChange: 'transform',
  contain: 'layout size',
};

export function ScrubArea({ label, value, children, ...on }: ScrubProps) {
  const point = ({ clientX, currentTarget }: PointerEvent) =>
    on.onPoint(clientX - currentTarget.getBoundingClientRect().left);

  function press(event: KeyboardEvent) {
    if (event.key === 'Escape') on.onClear();
    const count = stepsByKey[event.key];
    if (!count || event.altKey || event.metaKey) return;
    event.preventDefault();
    on.onStep(count);
  }

  return (
    <div
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuenow={value.now}
      aria-valuetext={value.text}
      style={style}
      onPointerDown={point}
      onPointerMove={point}
      onPointerUp={({ pointerType }) => pointerType === 'touch' && on.onLift()}
      onPointerLeave={({ pointerType }) => pointerType !== 'touch' && on.onClear()}
      onPointerCancel={on.onClear}
      onBlur={on.onClear}
      onKeyDown={press}
    >
      {children}
    </div>
  );
}
