import { formatDay } from '@/domain/dates';
import {
  addGuest,
  daysFromNow,
  invoke,
  mailTo,
  newCouple,
  sql,
  visitor,
} from '../../tests/support/backend';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  openAs,
  pickDate,
  tab,
  test,
  text,
} from '../support/app';

test('a new date moves the preset tasks', async ({ page }) => {
  const expectDueIn = async (days) => {
    await tab(page, 'Plan').click();
    await button(page, /^Agree your budget/).click();
    await expect(button(page, `Due date: ${formatDay(daysFromNow(days))}`)).toBeVisible();
    await button(page, 'Close').click();
  };
  const couple = await newCouple({ date: daysFromNow(600) });
  const [{ days_before }] =
    await sql`select days_before from tasks where wedding_id = ${couple.wedding.id} and title = 'Agree your budget'`;
  await openAs(page, couple);
  await expectDueIn(600 - days_before);
  await tab(page, 'Profile').click();
  await button(page, /^Wedding details/).click();
  await pickDate(page, 'Wedding date', daysFromNow(630));
  await button(page, 'Save').click();
  await expectDueIn(630 - days_before);
});

test('a name changed offline shows as waiting until it syncs, and a new password signs in', async ({
  page,
}) => {
  const couple = await newCouple();
  await openAs(page, couple, '/profile');
  await button(page, /^Display name.*Tanya/).click();
  await field(page, 'Display name').fill('The Future Hills');
  await goOffline(page);
  await button(page, 'Save').click();
  await expect(text(page, '1 change waiting')).toBeVisible();
  await goOnline(page);
  await expect(text(page, 'Everything is synced')).toBeVisible();
  const [user] = await sql`select display_name from users where id = ${couple.id}`;
  expect(user.display_name).toBe('The Future Hills');

  const password = 'ackee and saltfish';
  await button(page, 'Change password').click();
  await field(page, 'New password').fill(password);
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  expect(
    (await visitor().auth.signInWithPassword({ email: couple.email, password })).error,
  ).toBeNull();
});

test('"Reset all links" ends the old links, keeps answers and offers to mail new ones', async ({
  page,
}) => {
  const couple = await newCouple();
  const guest = await addGuest(couple, { attending: true, party_count: 2 });
  await openAs(page, couple, '/profile');
  await button(page, /^Reset all links/).click();
  await button(page, 'Reset links').click();
  await button(page, 'Send again').click();
  await expect(text(page, '1 invitation sent')).toBeVisible();

  expect((await invoke('rsvp-get', guest.link)).status).toBe(404);
  const [{ rsvp_token: token, party_count }] =
    await sql`select rsvp_token, party_count from weddings join guests on wedding_id = weddings.id where owner_id = ${couple.id}`;
  expect(party_count).toBe(2);
  expect(JSON.stringify(await mailTo(guest.email))).toContain(`/rsvp/${token}/${guest.link_key}`);
  expect((await invoke('rsvp-get', { ...guest.link, token })).status).toBe(200);
});

test('another phone returns to Welcome after a deletion, and brings nothing back', async ({
  page,
}) => {
  const couple = await newCouple();
  const name = `Cousin ${couple.id}`;
  await openAs(page, couple, '/guest/new');
  await field(page, 'Name').fill(name);
  await goOffline(page);
  await button(page, 'Save').click();
  await button(page, /^Cousin/).click();
  expect((await invoke('delete-account', {}, couple)).status).toBe(200);

  await goOnline(page);
  await expect(button(page, 'Continue browsing')).toBeVisible();
  await expect(text(page, 'This account has been deleted.')).toBeVisible();
  expect(await sql`select from guests where name = ${name}`).toHaveLength(0);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(couple.id);
});
