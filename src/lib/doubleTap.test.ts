import { isStrayTap } from './doubleTap';

let nowMs = 0;
function tap(control, afterMs, more = {}) {
  nowMs += afterMs;
  return isStrayTap(control, {
    nativeEvent: { pageX: 100, pageY: 800, timestamp: nowMs, ...more },
  });
}

test.each([
  ['another control in the same place', true, 'refund', 200, {}],
  ['the second click of two', true, 'refund', 200, { pointerType: 'mouse', detail: 2 }],
  ['the same control, as on a stepper', false, 'cancel', 200, {}],
  ['another control, after a look', false, 'refund', 450, {}],
  ['the next control along', false, 'refund', 200, { pageX: 144 }],
  ['a separate click', false, 'refund', 200, { pointerType: 'mouse', detail: 1 }],
  ['a key', false, 'refund', 200, { pageX: 0, pageY: 0 }],
])('%s is stray: %s', (_, stray, control, afterMs, more) => {
  expect(tap('cancel', 5000)).toBe(false);
  expect(tap(control, afterMs, more)).toBe(stray);
});
