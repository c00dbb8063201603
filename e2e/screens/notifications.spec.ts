import {
  addGuest,
  API_URL,
  invoke,
  newCouple,
  newStaff,
  newUser,
  sql,
} from '../../tests/support/backend';
import { newDressThread, say } from '../../tests/support/chat';
import { button, expect, openAs, test, text } from '../support/app';
import { addEntries, banner, bell, makeDueToday, openListening } from '../support/notifications';
import { photograph } from '../support/photograph';

test('the inbox and a banner', async ({ page }) => {
  const [{ buyer: couple, seller, thread }, staff] = await Promise.all([
    newDressThread(),
    newStaff(),
  ]);
  const reply = async (name, answer) =>
    invoke('rsvp-submit', { ...(await addGuest(couple, { name })).link, ...answer });
  await reply('Omar Grant', { attending: false, partyCount: 0 });
  await say(couple, thread, 'Is it still available?');
  await say(seller, thread, 'It is! Come and try it on.');
  await sql`update notifications set created_at = now() - interval '1 day', read_at = now() where user_id = ${couple.id}`;
  await reply('Aunt Pearl', { attending: true, partyCount: 2, dietary: 'No shellfish' });
  await say(couple, couple.id, 'We need a garden venue');
  await makeDueToday(page, couple);

  await openListening(page, couple, '/plan');
  await say(staff, couple.id, 'This one has a covered verandah, and a deal on Fridays.');
  await banner(page).hover();
  await photograph(page, 'notifications-banner');
  await button(page, 'Dismiss').click();
  await bell(page, 2).click();
  await expect(text(page, 'Yesterday')).toBeVisible();
  await photograph(page, 'notifications-inbox');
});

test("today's entries show their age, which keeps up with the clock", async ({ page }) => {
  const account = await newUser();
  await addEntries(account, 'rsvp', ['Aunt Pearl is attending']);
  const noon = await page.evaluate(() => new Date(2025, 2, 27, 12).getTime());
  await sql`update notifications set created_at = ${new Date(noon)} where user_id = ${account.id}`;
  await page.clock.install({ time: noon + 2 * 60_000 });
  await openAs(page, account, '/notifications');
  await expect(text(page, '2m')).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await expect(text(page, '1h')).toBeVisible();
  await page.clock.fastForward('12:00:00');
  await expect(text(page, '12:00 pm')).toBeVisible();
});

test('an inbox that fails to load, then is empty', async ({ page }) => {
  const inbox = `${API_URL}/rest/v1/notifications*`;
  await page.route(inbox, (route) => route.fulfill({ status: 500, json: { code: 'XX000' } }));
  await openAs(page, await newUser(), '/notifications');
  await expect(text(page, "That didn't load")).toBeVisible();
  await photograph(page, 'notifications-failed');
  await page.unroute(inbox);
  await button(page, 'Try again').click();
  await expect(text(page, 'All quiet for now')).toBeVisible();
  await photograph(page, 'notifications-empty');
});

test('asking, and settings', async ({ page }) => {
  await openAs(page, await newCouple(), '/notifications/ask');
  await expect(button(page, 'Not now')).toBeVisible();
  await photograph(page, 'notifications-ask');
  await page.goto('/notifications/settings');
  await expect(text(page, /^Next: /)).toBeVisible();
  await photograph(page, 'notifications-settings');
  await button(page, /^Send a test/).click();
  await text(page, /^Pushes go to the phone app/).scrollIntoViewIfNeeded();
  await photograph(page, 'notifications-test');
  await button(page, /^Quiet hours/).click();
  await page.getByRole('switch', { name: 'Keep quiet every day' }).click();
  await photograph(page, 'notifications-quiet');
});
