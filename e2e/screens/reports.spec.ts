import { API_URL, newStaff, newUser, sql } from '../../tests/support/backend';
import { newDressThread, refusalOf, say, trySending } from '../../tests/support/chat';
import { fileReport, newReview } from '../../tests/support/content';
import { button, expect, goOffline, goOnline, openAs, test, text } from '../support/app';
import { photograph } from '../support/photograph';

async function decide(page, action) {
  await button(page, /^(Decide what to do|More actions)$/).click();
  await button(page, new RegExp(`^${action}`)).click();
}

test('staff read a reported thread, stop its author, and let them again', async ({ page }) => {
  const { buyer, seller, listing, thread } = await newDressThread();
  await say(buyer, thread, 'Could I try it on first?');
  await say(seller, thread, 'No. Wire the money today or lose it.');
  const report = await fileReport(buyer, 'thread', thread, { note: "She won't let me see it." });
  await openAs(page, await newStaff(), `/staff/reports/${report}`);
  await expect(text(page, 'No. Wire the money today or lose it.')).toBeVisible();
  await photograph(page, 'report-thread');

  await say(seller, thread, 'Last chance.');
  await button(page, 'Open the conversation').click();
  await expect(text(page, 'Last chance.')).toBeVisible();
  await button(page, 'Back').click();
  await decide(page, 'Stop Keisha');
  await button(page, 'Stop').click();
  await expect(text(page, 'User stopped')).toBeVisible();
  expect(await refusalOf(trySending(seller, thread, 'Hello?'))).toBe('account_suspended');

  await page.goto('/staff/reports');
  await page.getByRole('radio', { name: 'Stopped users' }).click();
  await button(page, new RegExp(listing.title)).click();
  await decide(page, 'Let Keisha post again');
  await expect(text(page, 'Keisha can post and message again')).toBeVisible();
  await say(seller, thread, 'Sorry about that.');
});

test('staff remove a listing, having seen it as it was', async ({ page }) => {
  const { buyer, listing } = await newDressThread({ description: 'Deposit by gift card only.' });
  const report = await fileReport(buyer, 'listing', listing.id);
  await sql`update dress_listings set description = 'Lovely.' where id = ${listing.id}`;
  await openAs(page, await newStaff(), `/staff/reports/${report}`);
  await expect(text(page, 'Deposit by gift card only.')).toBeVisible();
  await photograph(page, 'report-listing');
  await button(page, 'Decide what to do').click();
  await photograph(page, 'report-actions');
  await button(page, /^Remove the listing/).click();
  await button(page, 'Remove').click();
  await expect(text(page, 'Listing removed')).toBeVisible();
});

test('staff dismiss a report, or hide its review, once they have a connection', async ({
  page,
}) => {
  const { review } = await newReview();
  const report = await fileReport(await newUser(), 'review', review.id, { reason: 'spam' });
  await openAs(page, await newStaff(), `/staff/reports/${report}`);
  await expect(text(page, review.text)).toBeVisible();
  await goOffline(page);
  await decide(page, 'Dismiss the report');
  await expect(text(page, "You're offline. Connect and try again.")).toBeVisible();
  await goOnline(page);
  await expect(text(page, "You're offline")).toBeHidden();
  await decide(page, 'Dismiss the report');
  await expect(text(page, 'Dismissed')).toBeVisible();
  await page.reload();
  await decide(page, 'Hide the review');
  await expect(text(page, 'Review hidden')).toBeVisible();
  await photograph(page, 'report-review');
});

test('the queue of reports', async ({ page }) => {
  await openAs(page, await newStaff(), '/staff/reports');
  await expect(button(page, /Listing · /).first()).toBeVisible();
  await photograph(page, 'reports');
  await page.route(`${API_URL}/rest/v1/rpc/staff_reports`, (route) => route.fulfill({ json: [] }));
  await page.reload();
  await expect(text(page, 'Nothing to look into')).toBeVisible();
  await photograph(page, 'reports-empty');
});
