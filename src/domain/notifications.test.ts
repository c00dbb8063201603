import fc from 'fast-check';
import { clockIn } from './clocks';
import { engineDayOf, shiftDay } from './dates';
import { isUnread } from './inbox';
import { MAX_REMINDERS, wantedReminders } from './reminders';

const NOW = new Date(2027, 2, 1, 10).getTime();
const ON = {
  push_enabled: true,
  notify_task: true,
  quiet_hours: false,
  quiet_from: '22:00',
  quiet_until: '07:00',
};
const cake = { id: 'cake', title: 'Cake', due: '2027-03-02', done: false };

test('the soonest days with open tasks get one reminder each, at 9:00, naming just those tasks', () => {
  const due = fc.integer({ min: -10, max: 300 }).map((days) => shiftDay(engineDayOf(NOW), days));
  const task = fc.record({
    id: fc.uuid(),
    title: fc.string(),
    due: fc.option(due),
    done: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(task, { maxLength: 300, size: 'max' }), (tasks) => {
      const open = tasks.filter(({ done, due }) => !done && due >= engineDayOf(NOW));
      const days = [...new Set(open.map(({ due }) => due))].sort().slice(0, MAX_REMINDERS);
      const reminders = wantedReminders(tasks, ON, NOW);
      expect(reminders.map(({ atMs }) => [engineDayOf(atMs), new Date(atMs).getHours()])).toEqual(
        days.map((day) => [day, 9]),
      );
      expect(reminders.map(({ tasks }) => tasks)).toEqual(
        days.map((day) => open.filter(({ due }) => due === day)),
      );
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['America/Jamaica', '2027-03-14', '2027-03-14T14:00Z'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T16:00Z'],
  ['Europe/London', '2027-10-31', '2027-10-31T09:00Z'],
  ['Asia/Kathmandu', '2027-01-01', '2027-01-01T03:15Z'],
  ['Pacific/Auckland', '2027-01-01', '2026-12-31T20:00Z'],
])('in %s, 9:00 on %s is %s, and the day starts at midnight', (zone, day, moment) => {
  const { dayAt, timeAt, momentOf } = clockIn(zone);
  expect(momentOf(day, '09:00')).toBe(Date.parse(moment));
  expect(timeAt(Date.parse(moment))).toBe('09:00');
  const midnight = momentOf(day, '00:00');
  expect([dayAt(midnight - 1), dayAt(midnight)]).toEqual([shiftDay(day, -1), day]);
});

test.each(['push_enabled', 'notify_task'])('there are no reminders with %s off', (setting) => {
  expect(wantedReminders([cake], { ...ON, [setting]: false }, NOW)).toEqual([]);
});

test.each([
  ['22:00', '07:00', false],
  ['22:00', '09:00', false],
  ['22:00', '10:00', true],
  ['09:00', '17:00', true],
  ['10:00', '17:00', false],
])('with quiet hours from %s to %s, a reminder is silent: %s', (quiet_from, quiet_until, quiet) => {
  const settings = { ...ON, quiet_hours: true, quiet_from, quiet_until };
  expect(wantedReminders([cake], settings, NOW)).toMatchObject([{ quiet }]);
});

test.each([
  [{ event: 'this' }, false],
  [{ event: 'another' }, true],
  [{ up_to: 5 }, false],
  [{ up_to: 4 }, true],
  [{ target: 'pearl', up_to: 5 }, false],
  [{ target: 'omar', up_to: 5 }, true],
])('after the mark %j, an entry is unread: %s', (mark, unread) => {
  expect(isUnread({ id: 'this', target_id: 'pearl', position: 5, read_at: null }, [mark])).toBe(
    unread,
  );
});
