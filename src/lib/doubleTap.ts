import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 30;

/** A press by a keyboard or a screen reader has no place, and only a browser counts clicks. */
interface Press {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
  pointerType?: string;
  detail?: number;
}

let first = { control: '', x: 0, y: 0, atMs: -Infinity };

/** Whether this is the second tap of two, on a control that the first put under the finger. */
export function isStrayTap(control: string, event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y, timestamp, pointerType, detail }: Press = event?.nativeEvent ?? {};
  if (!event || !x || !y) return false;

  const atMs = timestamp ?? event.timeStamp;
  const isSingleClick = pointerType === 'mouse' && detail === 1;
  const isStray =
    !isSingleClick &&
    control !== first.control &&
    Math.abs(atMs - first.atMs) < WITHIN_MS &&
    Math.hypot(x - first.x, y - first.y) < WITHIN_POINTS;
  if (!isStray) first = { control, x, y, atMs };
  return isStray;
}
