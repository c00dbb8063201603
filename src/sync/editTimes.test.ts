import fc from 'fast-check';
import { retimed } from './editTimes';

const SYNCED_MS = Date.parse('2027-01-01');
const NOW_MS = Date.parse('2027-01-02');
const anyError = fc.integer({ min: -2e8, max: 2e8 });

test('whatever the clock did, edits stay in order, between the last sync and now', () => {
  fc.assert(
    fc.property(fc.array(anyError), anyError, (readings, offsetMs) => {
      const changes = readings.map((error, id) => ({
        id,
        editedMs: SYNCED_MS + error,
        clock: { readMs: SYNCED_MS + error, offsetMs: 0, syncedMs: SYNCED_MS },
      }));
      const mended = retimed(changes, NOW_MS, offsetMs);
      const sent = changes.map((change) => mended.find(({ id }) => id === change.id) ?? change);

      const times = [SYNCED_MS, ...sent.map(({ editedMs }) => editedMs), NOW_MS];
      expect(times).toEqual([...times].sort((first, second) => first - second));
      expect(retimed(sent, NOW_MS, offsetMs)).toEqual([]);
    }),
  );
});

test('an edit stays after the version that it was made from, though the clock said earlier', () => {
  const clock = { readMs: SYNCED_MS + 1000, offsetMs: 0, syncedMs: SYNCED_MS };
  expect(retimed([{ editedMs: SYNCED_MS + 9000, clock }], NOW_MS, 0)).toEqual([]);
});
