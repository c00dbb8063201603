import {
  addGuest,
  API_URL,
  newCouple,
  newStaff,
  newUser,
  outside,
} from '../../tests/support/backend';
import { signIn } from '../support/accounts';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  openAs,
  openAsVisitor,
  tab,
  test,
  text,
} from '../support/app';

async function askForCode(page, email, way) {
  await page.goto('/sign-in');
  await field(page, 'Email').fill(email);
  await button(page, way).click();
  await button(page, 'Email me a code').click();
  await expect(text(page, 'Check your email')).toBeVisible();
  return (await outside(`/codes/to/${email}`)).at(-1);
}

test('a wrong password is an inline error, and signing out leaves nothing on the device', async ({
  page,
}) => {
  const couple = await newCouple();
  await page.goto('/');
  await button(page, 'Sign in with email').click();
  await signIn(page, couple.email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText("That email and password don't match.");
  await signIn(page, couple.email);
  await expect(text(page, '100 days')).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue browsing')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(couple.id);
  await button(page, 'Continue browsing').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('an emailed code signs in, and a wrong one does not', async ({ page }) => {
  const code = await askForCode(page, (await newCouple()).email, 'Email me a code instead');
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await field(page, 'Code').fill(code);
  await button(page, 'Continue').click();
  await expect(text(page, '100 days')).toBeVisible();
});

test('a forgotten password is replaced by code', async ({ page }) => {
  const { email, api } = await newCouple();
  await field(page, 'Code').fill(await askForCode(page, email, 'Forgot your password?'));
  await field(page, 'New password').fill('a brand new one');
  await button(page, 'Save and sign in').click();
  await expect(text(page, '100 days')).toBeVisible();
  expect(
    (await api.auth.signInWithPassword({ email, password: 'a brand new one' })).error,
  ).toBeNull();
});

test('a sign-in that never answers times out, and browsing goes on', async ({ page }) => {
  await page.route(`${API_URL}/auth/v1/token*`, () => undefined);
  await page.goto('/sign-in');
  await signIn(page, 'tanya@example.com');
  await expect(button(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('took too long');
  await button(page, 'Continue browsing').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('a visitor who starts something is signed in and brought back to it', async ({ page }) => {
  await openAsVisitor(page, '/plan?tool=guests');
  await button(page, 'Add a guest').click();
  await signIn(page, (await newCouple()).email);
  await field(page, 'Name').fill('Miss Ivy');
  await button(page, 'Save').click();
  await expect(button(page, /^Miss Ivy/)).toBeVisible();
});

test('a buyer may skip the first-run form, and staff never see it', async ({ page, newWindow }) => {
  await page.goto('/sign-in');
  await signIn(page, (await newUser()).email);
  await button(page, "Skip, I'm just looking").click();
  await expect(button(page, 'Set up your wedding')).toBeVisible();

  const staff = await newWindow();
  await staff.goto('/sign-in');
  await signIn(staff, (await newStaff()).email);
  await tab(staff, 'Plan').click();
  await button(staff, 'Add a task').click();
  await expect(text(staff, /^Staff accounts have no wedding/)).toHaveCount(2);
});

test('an expired token offline is not a sign-out, and signing out asks about unsent changes', async ({
  page,
}) => {
  await openAs(page, await newCouple());
  await expect(text(page, '100 days')).toBeVisible();
  await goOffline(page);
  await page.evaluate(() => {
    localStorage['irie:session'] = JSON.stringify({
      ...JSON.parse(localStorage['irie:session']),
      expires_at: 1,
    });
  });
  await page.reload();
  await page.getByRole('checkbox', { name: 'Done: Book your marriage officer' }).click();
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(text(page, "1 change hasn't been sent")).toBeVisible();
  await button(page, 'Discard and sign out').click();
  await expect(button(page, 'Continue browsing')).toBeVisible();
});

test('a lost sign-in returns to Welcome, and unsent work goes when the user is back', async ({
  page,
}) => {
  const couple = await newCouple();
  await openAs(page, couple);
  await expect(text(page, '100 days')).toBeVisible();
  await goOffline(page);
  await page.getByRole('checkbox', { name: 'Done: Book your marriage officer' }).click();
  await page.evaluate(() => localStorage.removeItem('irie:session'));
  await page.reload();
  await goOnline(page);

  await button(page, 'Sign in with email').click();
  await signIn(page, couple.email);
  await expect
    .poll(async () => (await couple.api.from('tasks').select('title').eq('done', true)).data)
    .toEqual([{ title: 'Book your marriage officer' }]);
});

test('a send of invitations that outlasts the sign-in shows nobody its report', async ({
  page,
}) => {
  const couple = await newCouple();
  const guest = await addGuest(couple);
  await openAs(page, couple, `/guest/${guest.id}`);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/profile');
  const held = new Promise((hold) => page.route('**/send-invitations', hold, { times: 1 }));
  await button(page, /^Send invitation/).click();
  const request = await held;
  await expect(text(page, 'Sending invitations')).toBeVisible();
  await button(otherTab, 'Sign out').click();
  await expect(text(page, 'Sending invitations')).toBeHidden();

  await Promise.all([page.waitForResponse('**/send-invitations'), request.continue()]);
  await button(page, /^Sign in/).click();
  await expect(field(page, 'Email')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
