import { newCouple, newStaff, sql } from '../../tests/support/backend';
import { addVendor } from '../../tests/support/catalogue';
import { addHistory, newDressThread, say, textsIn } from '../../tests/support/chat';
import { button, expect, field, goOffline, openAs, test, text } from '../support/app';
import { chooseOption, write } from '../support/chat';

test('staff answer a waiting couple with a vendor card, which arrives by itself', async ({
  page,
  newWindow,
}) => {
  const [couple, staff, vendor] = await Promise.all([
    newCouple({ names: ['Odette', 'Winston'] }),
    newStaff(),
    addVendor(),
  ]);
  await openAs(page, couple, `/thread/${couple.id}`);
  await button(page, 'Can you help us find a venue?').click();
  await button(page, 'Send').click();
  await expect.poll(() => textsIn(couple.id)).toHaveLength(1);
  await sql`update threads set waiting_since = now() - interval '2 days' where id = ${couple.id}`;

  const desk = await newWindow();
  await desk.setViewportSize({ width: 1280, height: 800 });
  await openAs(desk, staff, '/staff/chats');
  await button(desk, /^Odette & Winston.*1 unread/).click();
  await expect(text(desk, 'J$1,500,000')).toBeVisible();
  await button(desk, "Add a vendor's card").click();
  await desk.getByRole('searchbox').fill(vendor.name);
  await button(desk, new RegExp(`^${vendor.name}`)).click();
  await field(desk, 'Message').fill('Try this one');
  await field(desk, 'Message').press('Enter');
  await expect(button(desk, /^Odette & Winston.*unread/)).toHaveCount(0);

  await expect(text(page, 'Try this one')).toBeVisible();
  await write(page, 'Bless up!');
  await expect(text(desk, /^Odette & Winston · /)).toHaveCount(2);
  await chooseOption(desk, /^Mark as answered/);
  await expect(text(desk, 'Marked as answered')).toBeVisible();
  await button(page, new RegExp(`^${vendor.name}`)).click();
  await expect(page).toHaveURL(`/vendor/${vendor.id}`);
});

test('a message whose answer is lost is stored once, and the rate limit only delays', async ({
  page,
}) => {
  const { buyer, thread } = await newDressThread();
  for (let sent = 0; sent < 29; sent++) await say(buyer, buyer.id, 'Hello');
  await openAs(page, buyer, `/thread/${thread}`);
  await page.route('**/rpc/send_message', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await sql`update messages set sent_at = now() + interval '1 hour' where thread_id = ${buyer.id}`;
  const tooFast = page.waitForResponse(
    (response) => response.url().endsWith('send_message') && !response.ok(),
  );
  for (const words of ['One', 'Two', 'Three']) await write(page, words);
  await tooFast;
  await expect(text(page, 'Sending…')).toHaveCount(2);

  await sql`update messages set sent_at = now() - interval '1 hour' where thread_id = ${buyer.id}`;
  await expect(text(page, 'Sending…')).toHaveCount(0);
  expect(await textsIn(thread)).toEqual(['One', 'Two', 'Three']);
});

test('a long thread opens at its end, pages back, and is there after a restart offline', async ({
  page,
}) => {
  const { buyer, seller, thread } = await newDressThread();
  await addHistory(thread, seller, 100);
  await openAs(page, buyer, '/messages');
  await button(page, /^Keisha.*100 unread/).click();
  await expect(text(page, 'Note 100')).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(text(page, 'Note 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 25_000 });
  await write(page, 'Caught up');
  await expect(text(page, 'Caught up')).toBeInViewport();
  await expect(text(page, 'Sending…')).toHaveCount(0);

  await field(page, 'Message').fill('Half a thought');
  await button(page, 'Back').click();
  await expect(button(page, /You: Caught up · [\d:]+ [ap]m$/)).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Half a thought'));
  await goOffline(page);
  await page.reload();
  await button(page, /^Keisha/).click();
  await expect(text(page, 'Note 100')).toBeInViewport();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
});

test('a seller reports and blocks a buyer, whose message keeps its text until it can go', async ({
  page,
  newWindow,
}) => {
  const { buyer, seller, listing, thread } = await newDressThread();
  await openAs(page, buyer, `/thread/dress/${listing.id}`);
  await write(page, 'Half price?');
  const shop = await newWindow();
  await openAs(shop, seller, `/thread/${thread}`);
  await expect(text(shop, 'Half price?')).toBeVisible();
  await chooseOption(shop, 'Report this conversation');
  await shop.getByRole('radio', { name: 'Spam' }).click();
  await button(shop, 'Send report').click();
  await expect(text(shop, "Thank you. We'll look into it.")).toBeVisible();
  await chooseOption(shop, 'Block Tanya & Andre');
  await button(shop, 'Block').click();
  await expect(text(shop, /^You've blocked/)).toBeVisible();

  await write(page, 'Sorry, full price then');
  await expect(text(page, /^Not sent\. Messages can't be sent/)).toBeVisible();
  await page.reload();
  await button(shop, 'Unblock Tanya & Andre').click();
  await expect(field(shop, 'Message')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(text(shop, 'Sorry, full price then')).toBeVisible();
  expect(await sql`select 1 from reports where target_id = ${thread}`).toHaveLength(1);

  const desk = await newWindow();
  await openAs(desk, await newStaff(), `/thread/${thread}`);
  await expect(text(desk, 'Half price?')).toBeVisible();
  await expect(text(desk, /because it was reported/)).toBeVisible();
  await expect(field(desk, 'Message')).toHaveCount(0);
});

test('a thread is muted and unmuted from its menu', async ({ page }) => {
  const { buyer, seller, thread } = await newDressThread();
  await openAs(page, seller, `/thread/${thread}`);
  await chooseOption(page, /^Mute/);
  await expect(text(page, 'Conversation muted')).toBeVisible();
  await say(buyer, thread, 'Hello');
  await chooseOption(page, 'Unmute');
  await expect(text(page, 'Conversation unmuted')).toBeVisible();
  await say(buyer, thread, 'Hello again');
  const { data } = await seller.api.from('notifications').select('muted').order('position');
  expect(data).toEqual([{ muted: true }, { muted: false }]);
});
