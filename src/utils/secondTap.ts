import { type GestureResponderEvent, Platform } from 'react-native';

const DOUBLE_TAP_MS = 500;
const SAME_SPOT = 32;

let last = { x: 0, y: 0, at: -Infinity };

const followsLast = (x: number, y: number, at: number): boolean =>
  Math.abs(at - last.at) < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT;

/**
 * True for the second half of a double tap, whichever control it lands on: the first half moves what is on screen.
 * It goes by the event's own time, since a busy screen hands a tap over late. A key press has no place, and always counts.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!event || !x || !y) return false;
  if (followsLast(x, y, event.timeStamp)) return true;
  last = { x, y, at: event.timeStamp };
  return false;
}

// A browser would still move the focus to whatever is there now, or open a date field's picker.
if (Platform.OS === 'web') {
  for (const type of ['mousedown', 'click'] as const) {
    addEventListener(
      type,
      (event) => followsLast(event.pageX, event.pageY, event.timeStamp) && event.preventDefault(),
      true,
    );
  }
}
