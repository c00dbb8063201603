import { layOut, mergeMessages, pollDelayMs, recentHistory } from './chat';

const message = (number, more = {}) => ({
  id: `m${number}`,
  number,
  text: 'Hi',
  mine: true,
  senderName: null,
  sentAt: '2027-01-07T10:00:00',
  ...more,
});
const numbersOf = (messages) => messages.map(({ number }) => number);

test.each([
  ['newer', [3, 4], [4, 5], [3, 4, 5]],
  ['older', [3, 4], [1, 2], [1, 2, 3, 4]],
  ['newer, past a gap', [1, 2], [8, 9], [8, 9]],
  ['older, arriving after a gap opened', [8, 9], [1, 2], [8, 9]],
])('merging leaves an unbroken run: %s', (_, known, fetched, merged) => {
  const [a, b] = [known, fetched].map((numbers) => numbers.map((number) => message(number)));
  expect(numbersOf(mergeMessages(a, b))).toEqual(merged);
});

test('lines mark days and runs, and a stored message is not also shown as unsent', () => {
  const nextDay = '2027-01-08T09:00:00';
  const lines = layOut(
    [message(1), message(2), message(3, { sentAt: nextDay })],
    [
      { id: 'm3', sentAt: nextDay },
      { id: 'unsent', sentAt: '2027-01-07T23:00:00' },
    ],
  );
  expect(lines.map(({ message: { id }, day, endsRun }) => [id, day, endsRun])).toEqual([
    ['m1', '2027-01-07', false],
    ['m2', null, true],
    ['m3', '2027-01-08', true],
    ['unsent', null, true],
  ]);
});

test("the history kept on a device stays well inside Android's 2 MB a key", () => {
  const messages = Array.from({ length: 200 }, (_, index) =>
    message(index + 1, { text: '結'.repeat(4000) }),
  );
  const kept = recentHistory(
    Array.from({ length: 50 }, (_, id) => ({
      thread: { id, last: { sentAt: new Date(id * 1000).toISOString() } },
      messages,
    })),
  );
  expect(Buffer.byteLength(JSON.stringify(kept))).toBeLessThan(700_000);
  expect([kept[0].thread.id, kept[0].messages.at(-1).number]).toEqual([49, 200]);
});

test('a quiet thread is asked less often', () => {
  expect([0, 60_000, Infinity].map(pollDelayMs)).toEqual([1500, 3000, 10_000]);
});
