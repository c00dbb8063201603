import { act, screen, waitFor } from '@testing-library/react-native';
import { shiftDay } from '@/domain/dates';
import { newCouple, sql } from '../../support/backend';
import { openApp, press, setRadio } from '../../support/phone';
import {
  addTasks,
  catchUp,
  centre,
  events,
  fireNextReminder,
  isAndroid,
  killApp,
  leaveAndReturn,
  openRegistered,
  reminders,
  tap,
  token,
  tokensOf,
  trayTitles,
} from './support';

const realNow = Date.now;

/** The phone's clock runs on from this moment. It is in the past, so no sign-in looks expired. */
function setClock(moment) {
  const offset = Date.parse(moment) - realNow();
  Date.now = () => realNow() + offset;
}

// The app notes its zone as it loads, which happens once for all these tests.
beforeAll(() => {
  globalThis.setTimeZone('Europe/London');
  jest.requireActual('@/notifications/reminders');
});

beforeEach(() => {
  globalThis.setTimeZone('America/Jamaica');
  setClock('2025-03-27T10:00-05:00');
});

afterEach(() => {
  globalThis.setTimeZone();
  Date.now = realNow;
});

async function openWithTasks(tasks, path) {
  const couple = await newCouple({ date: null });
  const ids = (await addTasks(couple, tasks)).map(({ id }) => id);
  await openRegistered(couple, path);
  return { couple, ids };
}

/** As pairs of a time in UTC and a text. */
const schedule = () =>
  reminders().map(({ trigger, content }) => [
    new Date(trigger.timestamp).toISOString().slice(0, 16),
    content.body,
  ]);

const expectSchedule = (expected) => waitFor(() => expect(schedule()).toEqual(expected));

test('reminders keep to 9:00 as London changes its clocks, and after a flight to Kingston', async () => {
  globalThis.setTimeZone('Europe/London');
  const { couple } = await openWithTasks([
    ['Rings', '2025-03-29'],
    ['Cake', '2025-03-30'],
    ['Thanks', '2025-10-26'],
  ]);
  await expectSchedule([
    ['2025-03-29T09:00', 'Rings'],
    ['2025-03-30T08:00', 'Cake'],
    ['2025-10-26T09:00', 'Thanks'],
  ]);

  centre.timeZone = 'America/Jamaica';
  await leaveAndReturn();
  await expectSchedule([
    ['2025-03-29T14:00', 'Rings'],
    ['2025-03-30T14:00', 'Cake'],
    ['2025-10-26T14:00', 'Thanks'],
  ]);
  await waitFor(async () =>
    expect((await tokensOf(couple))[token()].timeZone).toBe('America/Jamaica'),
  );
});

test('reminders follow a change of time zone while the app is open', async () => {
  globalThis.setTimeZone('Europe/London');
  const { couple } = await openWithTasks([['Cake', '2025-03-30']]);
  await expectSchedule([['2025-03-30T08:00', 'Cake']]);

  centre.timeZone = 'America/Toronto';
  await act(async () => events.emit('onCalendarSettingsChanged'));
  await expectSchedule([['2025-03-30T13:00', 'Cake']]);
  await waitFor(async () =>
    expect((await tokensOf(couple))[token()].timeZone).toBe('America/Toronto'),
  );
});

test('a task due today, added at 10:00, fires nothing at once', async () => {
  await openWithTasks([
    ['Rings', '2025-03-27'],
    ['Cake', '2025-03-28'],
  ]);
  await expectSchedule([['2025-03-28T14:00', 'Cake']]);
  expect([trayTitles(), centre.scheduleCalls]).toEqual([[], 1]);
});

test('a reminder that is running late is neither cancelled nor scheduled again', async () => {
  await openWithTasks([['Cake', '2025-03-28']]);
  setClock('2025-03-28T09:02-05:00');
  await killApp();
  await openApp();
  await catchUp();
  expect([schedule(), centre.scheduleCalls]).toEqual([[['2025-03-28T14:00', 'Cake']], 1]);
});

test('a task ticked, deleted or moved, here or on another phone, leaves no stale reminder', async () => {
  const { ids } = await openWithTasks([
    ['Rings', '2025-04-01'],
    ['Cake', '2025-04-02'],
    ['Band', '2025-04-03'],
    ['Vows', '2025-04-04'],
  ]);
  await press(/Rings/, 'checkbox');
  await waitFor(() => expect(schedule().map(([, text]) => text)).toEqual(['Cake', 'Band', 'Vows']));

  await sql`update tasks set done = true where id = ${ids[1]}`;
  await sql`delete from tasks where id = ${ids[2]}`;
  await sql`update tasks set due_date = '2025-05-01' where id = ${ids[3]}`;
  await catchUp();
  await expectSchedule([['2025-05-01T14:00', 'Vows']]);
});

test('of 200 dated tasks the soonest 60 are scheduled, and later ones are topped up', async () => {
  const tasks = Array.from({ length: 200 }, (_, n) => [`Task ${n}`, shiftDay('2025-04-01', n)]);
  const sixtyFrom = (start) =>
    tasks.slice(start, start + 60).map(([title, day]) => [`${day}T14:00`, title]);
  await openWithTasks(tasks);
  await expectSchedule(sixtyFrom(0));

  setClock('2025-04-11T08:00-05:00');
  await leaveAndReturn();
  await expectSchedule(sixtyFrom(10));
  expect(centre.scheduleCalls).toBe(70);
});

test("several tasks on one day make one reminder, which opens that day's tasks", async () => {
  await openWithTasks([
    ['Rings', '2025-03-28'],
    ['Cake', '2025-03-28'],
    ['Band', '2025-03-29'],
  ]);
  await killApp();
  const entry = await fireNextReminder();
  expect(trayTitles()).toEqual(['2 tasks due today']);
  await tap(entry);
  await openApp();
  await screen.findByRole('tab', { name: 'Checklist', selected: true });
  await screen.findByText('Cake');
  expect(screen.queryByText('Band')).toBeNull();
});

test.each([
  ['Mark done', [], { done: true, due: '2025-03-28' }],
  ['Tomorrow', [['2025-03-29T14:00', 'Cake']], { done: false, due: '2025-03-29' }],
])('"%s" works offline, with the app killed', async (button, remaining, task) => {
  const { ids } = await openWithTasks([['Cake', '2025-03-28']]);
  await killApp();
  await setRadio(false);
  setClock('2025-03-28T09:00-05:00');
  await tap(await fireNextReminder(), button);
  await openApp();
  await screen.findByText('Undo');
  await waitFor(() => expect([schedule(), trayTitles()]).toEqual([remaining, []]));

  await setRadio(true);
  await waitFor(async () =>
    expect([
      ...(await sql`select done, due_date::text as due from tasks where id = ${ids[0]}`),
    ]).toEqual([task]),
  );
});

test('quiet hours make a reminder silent, not late, and its switch removes it', async () => {
  const { couple } = await openWithTasks([['Cake', '2025-03-28']], '/notifications/settings');
  expect(reminders()).toMatchObject([{ content: { sound: true }, trigger: { channelId: 'task' } }]);
  await screen.findByText('Next: Fri 28 Mar, 9:00 am');

  await sql`update users set quiet_hours = true, quiet_until = '10:00' where id = ${couple.id}`;
  await catchUp();
  await waitFor(() =>
    expect(reminders()).toMatchObject([
      { content: { sound: false }, trigger: { channelId: 'quiet' } },
    ]),
  );
  await expectSchedule([['2025-03-28T14:00', 'Cake']]);
  const silentChannels = [...centre.channels].filter(([, { sound }]) => sound === null);
  expect(silentChannels.map(([id]) => id)).toEqual(isAndroid ? ['quiet'] : []);

  await press(/^Task reminders/, 'switch');
  await expectSchedule([]);
});
