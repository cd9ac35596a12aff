import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ScrubProps } from './scrub';

/** A drag that first goes this far up or down is the page's; sideways, it is the crosshair's. */
const SLOP = 8;
const HOLD_MS = 250;
const actions = [{ name: 'increment' }, { name: 'decrement' }];

export function ScrubArea({ label, value, onPoint, onStep, onLift, children }: ScrubProps) {
  const point = ({ x }: { x: number }) => onPoint(x);
  const pan = () => Gesture.Pan().runOnJS(true).onStart(point).onUpdate(point).onEnd(onLift);
  const gesture = Gesture.Race(
    pan().activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]).withTestId('chart-drag'),
    pan().activateAfterLongPress(HOLD_MS).failOffsetY([-SLOP, SLOP]),
    Gesture.Tap().runOnJS(true).maxDistance(SLOP).onStart(point).onEnd(onLift),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        accessibilityValue={{ text: value.text }}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
