// These redraw a screen from a timer of their own, at any moment of a test. React asks that
// each such update run inside `act`, so that its effects are done before the test goes on.
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { NativeModules, VirtualizedList } from 'react-native';
// Its stand-in replaces `requestAnimationFrame`, so it has to load first.
import 'react-native-worklets';

const FRAME_MS = 16;

// A reply from the server.
notifyManager.setNotifyFunction((notify) => void act(notify));

// A frame of an animation.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (draw) =>
  requestFrame((time) => void act(() => void draw(time)));

// The end of a native animation, on which the stack drops or settles a screen.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  (_animation, _node, _config, onEnd) =>
    setTimeout(() => void act(() => onEnd({ finished: true })), FRAME_MS),
);

// A list that draws its next rows.
VirtualizedList.prototype._scheduleCellsToRenderUpdate = function () {
  setTimeout(() => void act(() => this._updateCellsToRender()), FRAME_MS);
};
