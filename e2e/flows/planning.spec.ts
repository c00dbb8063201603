import { addGuest, daysFromNow, invoke, mailTo, newCouple, sql } from '../../tests/support/backend';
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

for (const [days, words] of [
  [null, 'Set your date'],
  [1, '1 day'],
  [0, 'Today'],
  [-1, 'Married!'],
]) {
  test(`the countdown says "${words}"`, async ({ page }) => {
    await openAs(page, await newCouple({ date: days === null ? null : daysFromNow(days) }));
    await expect(text(page, words)).toBeVisible();
  });
}

test('a task and a guest added offline survive a restart and reach the server once', async ({
  page,
}) => {
  const couple = await newCouple();
  await openAs(page, couple, '/plan');
  await expect(text(page, '0 of 40 done')).toBeVisible();
  await goOffline(page);
  await button(page, 'Add a task').click();
  await field(page, 'Task').fill('Order ice');
  await pickDate(page, 'Due date', daysFromNow(1));
  await button(page, 'Save').click();
  await tab(page, 'Guests').click();
  await button(page, 'Add a guest').first().click();
  await field(page, 'Name').fill('Miss Ivy');
  await button(page, 'Save').click();
  await expect(text(page, 'Miss Ivy')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Miss Ivy')).toBeVisible();
  await tab(page, 'Home').click();
  await expect(button(page, /Order ice Tomorrow/)).toBeVisible();
  await goOnline(page);
  const { id } = couple.wedding;
  await expect
    .poll(async () =>
      (
        await sql`select title from tasks where wedding_id = ${id} and not preset union all select name from guests where wedding_id = ${id}`.values()
      ).flat(),
    )
    .toEqual(['Order ice', 'Miss Ivy']);
});

test('tasks are ticked, edited and deleted, with Undo', async ({ page }) => {
  const couple = await newCouple();
  await couple.api.from('tasks').delete().neq('title', 'Agree your budget');
  await openAs(page, couple, '/plan');
  await expect(text(page, 'No tasks')).toHaveCount(6);
  await page.getByRole('checkbox', { name: 'Done: Agree your budget' }).click();
  await expect(text(page, '1 of 1 done')).toBeVisible();
  await button(page, 'Agree your budget').click();
  await field(page, 'Task').fill('Agree the money');
  await button(page, 'Save').click();
  await button(page, 'Agree the money').click();
  await button(page, 'Delete task').click();
  await expect(text(page, 'No tasks')).toHaveCount(7);
  await button(page, 'Undo').click();
  await button(page, 'Agree the money').click();
  await button(page, 'Delete task').click();
  await expect.poll(async () => (await couple.api.from('tasks').select()).data).toEqual([]);
});

test('a date chosen months after starting leaves tasks to catch up on, and none late', async ({
  page,
}) => {
  const couple = await newCouple({ date: null });
  await sql`update weddings set started_on = ${daysFromNow(-130)} where id = ${couple.wedding.id}`;
  await openAs(page, couple);
  await text(page, 'Set your date').click();
  await pickDate(page, 'Wedding date', daysFromNow(100));
  await goOffline(page);
  await button(page, 'Save').click();
  await expect(button(page, /Book your marriage officer/)).toContainText('Today');
  await expect(text(page, /late$/)).toHaveCount(0);
});

test('a refused write rolls back with its reason', async ({ page }) => {
  const couple = await newCouple();
  const guest = await addGuest(couple);
  await openAs(page, couple, `/guest/${guest.id}`);
  await button(page, 'Edit').click();
  await goOffline(page);
  await invoke('rsvp-submit', { ...guest.link, attending: true, partyCount: 2 });
  await button(page, 'Fewer: Allowance').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Shared · up to 1')).toBeVisible();

  await goOnline(page);
  await expect(page.getByRole('dialog')).toContainText("Aunt Pearl: The party can't be bigger");
  await button(page, 'OK').click();
  await expect(text(page, 'Shared · up to 2')).toBeVisible();
});

test('guests are searched and filtered, answered for by hand, and their link copied', async ({
  page,
}) => {
  const couple = await newCouple();
  await addGuest(couple);
  const guest = await addGuest(couple, { name: "Renée O'Connor", side: 'partnerB' });
  await openAs(page, couple, '/plan?tool=guests');
  await page.getByRole('searchbox').pressSequentially('renee oconn');
  await expect(text(page, 'Aunt Pearl')).toBeHidden();
  await button(page, /^Renée/).click();
  await button(page, 'Copy link').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    process.env.EXPO_PUBLIC_SITE_URL + guest.path,
  );
  await button(page, /^Record their answer/).click();
  await button(page, 'More: Number in their party').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  await expect(page.getByRole('group', { name: 'Attending: 2 people' })).toBeVisible();
  await button(page, 'Clear search').click();
  await page.getByRole('checkbox', { name: 'Not invited' }).click();
  await expect(page.getByRole('checkbox', { name: /^Select/ })).toHaveAccessibleName(
    'Select Aunt Pearl',
  );
  await page.getByRole('checkbox', { name: "Andre's side" }).click();
  await expect(text(page, 'Nobody matches')).toBeVisible();
});

test('a new venue offers to send the invitations again, and points out guests with no email', async ({
  page,
}) => {
  const couple = await newCouple();
  await addGuest(couple, { name: 'Miss Ivy', email: null, invited_at: new Date() });
  await openAs(page, couple, '/');
  await text(page, '100 days').click();
  await field(page, 'Venue').fill('Seagrape Lawn');
  await button(page, 'Save').click();
  await expect(text(page, /^1 invited guest has no email/)).toBeVisible();

  const guest = await addGuest(couple, { invited_at: new Date() });
  await page.reload();
  await expect(text(page, /2 waiting/)).toBeVisible();
  await text(page, '100 days').click();
  await field(page, 'Venue').fill('Pimento Hill');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('1 invited guest has no email');
  await button(page, 'Send again').click();
  await expect(text(page, '1 invitation sent')).toBeVisible();
  await expect(text(page, 'Miss Ivy')).toBeVisible();
  expect((await mailTo(guest.email))[0].text).toContain('Pimento Hill, St Ann');
});

test('more than 200 invitations go in parts, and a lost reply mails nobody twice', async ({
  page,
}) => {
  const couple = await newCouple({ date: daysFromNow(5) });
  await sql`insert into guests (wedding_id, name, email) select ${couple.wedding.id}, 'Guest ' || n, ${couple.email} from generate_series(1, 205) n`;
  await page.route(
    '**/send-invitations',
    (route) => route.fetch({ timeout: 0 }).then(() => route.abort()),
    { times: 1 },
  );
  await openAs(page, couple, '/plan?tool=guests');
  await button(page, 'Select all').click();
  await button(page, 'Send invitations').click();
  await button(page, 'Send anyway').click();
  await button(page, 'Try again').click();
  await expect(text(page, '205 invitations sent')).toBeVisible();
  expect(await mailTo(couple.email)).toHaveLength(205);
});

test('a selection that takes in invited guests goes to the new ones, or to all', async ({
  page,
}) => {
  const couple = await newCouple();
  const invited = await addGuest(couple, { invited_at: new Date() });
  const fresh = await addGuest(couple, { name: 'Uncle Bunny' });
  await openAs(page, couple, '/plan?tool=guests');
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'Not invited' }).click();
  await button(page, 'Send invitations').click();
  await button(page, 'Cancel').click();
  await expect(text(page, '2 selected')).toBeVisible();

  await button(page, 'Send invitations').click();
  await button(page, 'Send only to the new guest').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Select all')).toBeVisible();
  expect([await mailTo(invited.email), await mailTo(fresh.email)]).toMatchObject([[], [{}]]);

  await addGuest(couple, { name: 'Miss Ivy' });
  await page.reload();
  await expect(text(page, '3 guests')).toBeVisible();
  await button(page, 'Select all').click();
  await button(page, 'Send invitations').click();
  await button(page, 'Send to everyone selected').click();
  await expect(text(page, '3 invitations sent')).toBeVisible();
});

test('sharing or copying a link in the last week says that replies have closed', async ({
  page,
}) => {
  const couple = await newCouple({ date: daysFromNow(6) });
  await openAs(page, couple, `/guest/${(await addGuest(couple)).id}`);
  await button(page, 'Copy link').click();
  await expect(text(page, /^Link copied. Replies have closed/)).toBeVisible();

  await page.evaluate(() => (window.open = (url) => void (window.opened = url)));
  await button(page, /^Share/).click();
  await button(page, 'WhatsApp').click();
  await button(page, 'Send anyway').click();
  await expect(button(page, 'Mark invited')).toBeVisible();
  expect(decodeURIComponent(await page.evaluate('opened'))).toContain('See your invitation here');
});
