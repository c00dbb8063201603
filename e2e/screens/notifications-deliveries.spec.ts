import { addGuest, invoke, newCouple, newStaff, sql } from '../../tests/support/backend';
import { addDevice, deliveriesTo, runSchedule, steer } from '../../tests/support/pushes';
import { button, expect, openAs, test, text } from '../support/app';
import { photograph } from '../support/photograph';

async function rsvpTo(names, platform, steering, settings = { push_enabled: true }) {
  const couple = await newCouple({ names });
  await sql`update users set ${sql(settings)} where id = ${couple.id}`;
  const { token } = await addDevice(couple, { platform });
  await steer(token, steering);
  await invoke('rsvp-submit', { ...(await addGuest(couple)).link, attending: false });
  await deliveriesTo(token);
  await sql`update private.push_deliveries set due_at = now() where token = ${token}`;
}

const rowOf = (page, recipient) => text(page, recipient).locator('../..');
const filter = (page, name) => page.getByRole('radio', { name });

test('staff see what became of each push, and why', async ({ page }) => {
  await Promise.all([
    rsvpTo(['Alicia', 'Rohan'], 'ios', {}),
    rsvpTo(['Camille', 'Dwayne'], 'android', { receipt: 'pending' }),
    rsvpTo(['Jodi', 'Kevin'], 'android', { answers: [503, 503] }),
    rsvpTo(['Latoya', 'Marlon'], 'ios', { answers: ['InvalidCredentials'] }),
    rsvpTo(['Nadine', 'Oshane'], 'android', {}, { notify_rsvp: false }),
  ]);
  await runSchedule();

  await openAs(page, await newStaff(), '/staff/deliveries');
  await expect(text(page, /^Apple or Google refused our push key this week/)).toBeVisible();
  await photograph(page, 'staff-deliveries');

  await filter(page, 'Skipped').click();
  await expect(text(page, 'Nadine & Oshane')).toBeVisible();
  await filter(page, 'Dropped').click();
  await expect(text(page, 'Nadine & Oshane')).toBeHidden();
  await expect(rowOf(page, 'Jodi & Kevin')).toContainText('Expo was busy or down. Tried twice.');

  await rsvpTo(['Petra', 'Ricardo'], 'android', { answers: ['DeviceNotRegistered'] });
  await button(page, 'Refresh').click();
  await expect(text(page, 'Petra & Ricardo')).toBeVisible();
});

test('push deliveries that fail to load, and none at all', async ({ page }) => {
  const calls = '**/rpc/*_push_deliveries';
  await page.route(calls, (route) => route.fulfill({ status: 500, json: {} }));
  await openAs(page, await newStaff(), '/staff/deliveries');
  await expect(button(page, 'Try again')).toBeVisible();

  // Other tests share the database, so it is never empty.
  await page.route(calls, (route) => route.fulfill({ json: [] }));
  await button(page, 'Try again').click();
  await expect(text(page, 'No pushes here')).toBeVisible();
  await photograph(page, 'staff-deliveries-empty');
});
