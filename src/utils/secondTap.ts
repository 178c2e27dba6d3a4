import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const SAME_SPOT = 32;

let last = { x: 0, y: 0, at: -Infinity };

/**
 * True for the second half of a double tap, whichever control it lands on: the first half moves what is on screen.
 * It goes by the event's own time, since a busy screen hands a tap over late. A key press has no place, and always counts.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!event || !x || !y) return false;
  const at = event.timeStamp;
  if (Math.abs(at - last.at) < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT) return true;
  last = { x, y, at };
  return false;
}
