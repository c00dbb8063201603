import {
  addGuest,
  daysFromNow,
  invoke,
  mailTo,
  newCouple,
  newUser,
} from '../../tests/support/backend';
import { button, expect, goOffline, openAs, openAsVisitor, tab, test, text } from '../support/app';
import { photograph } from '../support/photograph';

test('welcome and sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Continue browsing')).toBeVisible();
  await photograph(page, 'welcome');
  await button(page, 'Sign in with email').click();
  await button(page, 'Sign in').click();
  await photograph(page, 'sign-in');
  for (const name of ['sign-up', 'ask-code', 'enter-code', 'recover']) {
    await page.goto(`/${name}?email=tanya@example.com`);
    await expect(page.getByRole('textbox').first()).toBeVisible();
    await photograph(page, name);
  }
});

test('the first-run form', async ({ page }) => {
  await openAs(page, await newUser(), '/first-run');
  await expect(button(page, 'Start planning')).toBeVisible();
  await photograph(page, 'first-run');
  await button(page, /^Wedding date/).click();
  await photograph(page, 'calendar');
  await button(page, 'Close').click();
  await button(page, /^Parish/).click();
  await photograph(page, 'parishes');
});

test('browsing signed out', async ({ page }) => {
  await openAsVisitor(page);
  for (const name of ['Home', 'Plan', 'Profile']) {
    await tab(page, name).click();
    await photograph(page, `visitor-${name.toLowerCase()}`);
  }
  await page.goto('/no/such/page');
  await expect(button(page, 'Go to Home')).toBeVisible();
  await photograph(page, 'unknown-link');
});

test('the invitation and its RSVP page', async ({ page }) => {
  const couple = await newCouple();
  await couple.api
    .from('weddings')
    .update({ venue_text: 'Seagrape Lawn', time: '15:00' })
    .eq('id', couple.wedding.id);
  const guest = await addGuest(couple);
  await invoke('send-invitations', { guestIds: [guest.id] }, couple);
  await page.setContent((await mailTo(guest.email))[0].html);
  await page.screenshot({ path: 'screens/invitation-mail-light.png' });

  await page.goto(guest.path);
  await page.getByRole('radio', { name: 'Attending' }).click();
  await photograph(page, 'rsvp');
  await button(page, 'Send reply').click();
  await expect(text(page, 'Thank you!')).toBeVisible();
  await photograph(page, 'rsvp-thanks');
  await button(page, 'Change my reply').click();
  await goOffline(page);
  await button(page, 'Send reply').click();
  await photograph(page, 'rsvp-offline');
});

test('an RSVP page that takes no reply', async ({ page }) => {
  const guest = await addGuest(await newCouple({ date: daysFromNow(3) }), {
    attending: true,
    party_count: 2,
  });
  await page.goto(guest.path);
  await expect(text(page, /Replies have closed/)).toBeVisible();
  await photograph(page, 'rsvp-closed');
  await page.goto('/rsvp/unknown/link');
  await expect(text(page, 'Invitation not found')).toBeVisible();
  await photograph(page, 'rsvp-not-found');
});
