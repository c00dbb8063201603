import {
  addGuest,
  API_URL,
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
  await page.keyboard.press('Escape');
  await button(page, /^Parish/).click();
  await photograph(page, 'parishes');
});

test('browsing signed out', async ({ page }) => {
  await openAsVisitor(page);
  for (const name of ['Plan', 'Profile']) {
    await tab(page, name).click();
    await photograph(page, `visitor-${name.toLowerCase()}`);
  }
  await button(page, 'Privacy and help').click();
  await expect(button(page, /^Contact us/)).toBeVisible();
  await photograph(page, 'privacy');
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
  await page.route(`${API_URL}/**`, () => undefined);
  await page.reload();
  await expect(text(page, 'Opening your invitation')).toBeVisible();
  await photograph(page, 'rsvp-loading');
});

test('a build with no settings', async ({ page }) => {
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      contentType: 'text/javascript',
      body: (await response.text()).replaceAll(API_URL, ''),
    });
  });
  await page.goto('/');
  await expect(text(page, 'Irie Do needs its settings')).toBeVisible();
  await photograph(page, 'missing-settings');
});

test('a crash, and trying again', async ({ page, pageErrors }) => {
  const couple = await newCouple();
  await addGuest(couple);
  await openAs(page, couple, '/plan');
  await expect(text(page, '0 of 40 done')).toBeVisible();
  const normalize = await page.evaluateHandle(() => {
    const working = String.prototype.normalize;
    Object.assign(String.prototype, { normalize: undefined });
    return working;
  });
  await tab(page, 'Guests').click();
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await page.evaluate(
    (working) => void Object.assign(String.prototype, { normalize: working }),
    normalize,
  );
  await photograph(page, 'crash');
  expect(pageErrors.splice(0).join()).toContain('normalize');

  await button(page, 'Try again').click();
  await expect(tab(page, 'Home')).toBeVisible();
});
