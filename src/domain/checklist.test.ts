import { scheduleTasks, timeframeOn, timingOf, upNext } from './checklist';

const wedding = { date: '2027-04-17', started_on: '2027-01-07' };
const task = (id, fields) => ({
  id,
  timeframe: 'months3to6',
  due_date: null,
  days_before: null,
  done: false,
  order: 0,
  ...fields,
});

test("a preset's date follows the wedding's, and a date of the couple's own does not", () => {
  const moved = { ...wedding, date: '2027-04-24' };
  expect(timingOf(task('a', { days_before: 100 }), wedding).due).toBe('2027-01-07');
  expect(timingOf(task('a', { days_before: 100 }), moved).due).toBe('2027-01-14');
  expect(timingOf(task('a', { due_date: '2027-02-01' }), moved).due).toBe('2027-02-01');
});

test('a preset whose time passed before the couple began is to catch up on', () => {
  expect(timingOf(task('a', { days_before: 101 }), wedding)).toEqual({ due: null, catchUp: true });
  expect(timingOf(task('a', { days_before: 101 }), { ...wedding, date: null })).toEqual({
    due: null,
    catchUp: false,
  });
});

test('the next tasks are open ones, dated first', () => {
  const tasks = [
    task('catch up', { days_before: 400, timeframe: 'months12Plus' }),
    task('later', { days_before: 95 }),
    task('done', { days_before: 100, done: true }),
    task('sooner', { due_date: '2027-01-09', timeframe: 'weekOf' }),
    task('undated'),
  ];
  expect(upNext(scheduleTasks(tasks, wedding), 3).map(({ id }) => id)).toEqual([
    'sooner',
    'later',
    'catch up',
  ]);
});

test.each([
  ['2026-01-01', 'months12Plus'],
  ['2027-01-07', 'months3to6'],
  ['2027-04-09', 'finalMonth'],
  ['2027-04-10', 'weekOf'],
  ['2027-05-01', 'weekOf'],
])('%s falls in %s', (day, timeframe) => expect(timeframeOn(day, wedding.date)).toBe(timeframe));
