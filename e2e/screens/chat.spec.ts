import { DEMO_EMAILS } from '../../dev/seed/logins';
import { newCouple, sql } from '../../tests/support/backend';
import { newDressThread, say } from '../../tests/support/chat';
import { button, expect, goOffline, openAs, openAsVisitor, test, text } from '../support/app';
import { write } from '../support/chat';
import { photograph } from '../support/photograph';

test('messages and their threads', async ({ page }) => {
  await openAs(page, { email: DEMO_EMAILS.couple }, '/messages');
  await expect(button(page, /^Keisha/)).toBeVisible();
  await photograph(page, 'messages');
  await button(page, /^Keisha/).click();
  await expect(text(page, 'Is it still available?')).toBeVisible();
  await photograph(page, 'thread-dress');
  await button(page, 'Conversation options').click();
  await photograph(page, 'thread-options');
  await button(page, 'Report this conversation').click();
  await button(page, 'Send report').click();
  await expect(text(page, "Choose what's wrong.")).toBeVisible();
  await photograph(page, 'thread-report');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, /^Wedding assistant/).click();
  await expect(text(page, 'Pimento Hill')).toBeVisible();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await goOffline(page);
  await write(page, 'Love it! Can we visit on Saturday?');
  await photograph(page, 'thread-assistant-offline');
});

test('before a first message', async ({ page }) => {
  const couple = await newCouple();
  const [vendor] = await sql`select id from vendors where name = 'Pimento Hill'`;
  await openAs(page, couple, '/messages');
  await expect(text(page, 'No dress messages yet')).toBeVisible();
  await photograph(page, 'messages-empty');
  await page.goto(`/thread/${couple.id}?vendor=${vendor.id}`);
  await expect(text(page, 'Pimento Hill')).toBeVisible();
  await photograph(page, 'thread-empty');
});

test('a thread that fails to load, refuses, then ends', async ({ page }) => {
  const { buyer, seller, listing, thread } = await newDressThread();
  await say(seller, thread, `See https://example.com/${'long'.repeat(20)}`);
  await sql`update dress_listings set status = 'sold' where id = ${listing.id}`;
  await seller.api.from('blocks').insert({ blocked_id: buyer.id }).throwOnError();
  await page.route('**/rpc/conversation', (route) => route.fulfill({ status: 500, json: {} }));
  await openAs(page, buyer, `/thread/${thread}`);
  await expect(text(page, "That didn't load")).toBeVisible();
  await photograph(page, 'thread-failed');
  await page.unroute('**/rpc/conversation');
  await page.reload();
  await write(page, 'Do you have the veil too?');
  await expect(text(page, /^Not sent/)).toBeVisible();
  await photograph(page, 'thread-refused');
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await sql`delete from auth.users where id = ${seller.id}`;
  await expect(text(page, 'This conversation has ended')).toBeVisible();
  await photograph(page, 'thread-ended');
});

test('the staff console', async ({ page }) => {
  await openAs(page, { email: DEMO_EMAILS.staff }, '/staff');
  await expect(button(page, /^Chat inbox.*\d+ waiting/)).toBeVisible();
  await photograph(page, 'staff');
  await button(page, /^Chat inbox/).click();
  await expect(button(page, /^Simone & Troy/)).toBeVisible();
  await photograph(page, 'staff-chats');
  await button(page, /^Simone & Troy/).click();
  await expect(text(page, 'Portland')).toBeVisible();
  await photograph(page, 'staff-thread');
  await button(page, 'Back').click();
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(text(page, 'Choose a chat')).toBeVisible();
  await button(page, /^Alicia & Dwayne/).click();
  await photograph(page, 'staff-chats-wide');
});

test('what a visitor sees', async ({ page }) => {
  await openAsVisitor(page, '/messages');
  await expect(button(page, 'Sign in with email')).toBeVisible();
  await photograph(page, 'messages-visitor');
  await page.goto('/staff/chats');
  await expect(text(page, 'For Irie Do staff')).toBeVisible();
  await photograph(page, 'staff-closed');
});
