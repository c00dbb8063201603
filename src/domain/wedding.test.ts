import { CEREMONY_TIMES, countdown } from './wedding';

test.each([
  [null, { state: 'unset' }],
  ['2027-04-17', { state: 'ahead', days: 100 }],
  ['2027-01-08', { state: 'ahead', days: 1 }],
  ['2027-01-07', { state: 'today' }],
  ['2027-01-06', { state: 'married' }],
])('counts down to %s', (date, expected) =>
  expect(countdown(date, '2027-01-07')).toEqual(expected),
);

test('offers ceremony times from 6 am to 8 pm', () => {
  expect([CEREMONY_TIMES[0], CEREMONY_TIMES[1], CEREMONY_TIMES.at(-1)]).toEqual([
    '06:00',
    '06:15',
    '20:00',
  ]);
});
