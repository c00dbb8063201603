import { setEmailConfirmation } from '../../dev/stack/emulator';
import { TEST_PORTS } from '../../dev/stack/ports';
import { newEmail, outside, PASSWORD, sql, visitor } from '../../tests/support/backend';
import { signIn } from '../support/accounts';
import { button, expect, field, test, text } from '../support/app';

async function restartWithConfirmation(required) {
  await setEmailConfirmation(TEST_PORTS, required);
  // The light emulator sets itself up on its first query, and fails if two race.
  await visitor().from('vendors').select('id').limit(1).throwOnError();
}

test.beforeAll(() => restartWithConfirmation(true));
test.afterAll(() => restartWithConfirmation(false));

// Auth sends no code too soon after the last.
const moveLastMail = (email, by) =>
  sql`update auth.users set confirmation_sent_at = now() + ${by}::interval where email = ${email}`;

async function signUp(page, email) {
  await page.goto(`/sign-up?email=${email}`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

async function enterCode(page, email) {
  await expect(text(page, 'Check your email')).toBeVisible();
  await field(page, 'Code').fill((await outside(`/codes/to/${email}`)).at(-1));
  await button(page, 'Continue').click();
  await expect(button(page, 'Start planning')).toBeVisible();
}

async function confirmAndKeepPassword(page, email) {
  await enterCode(page, email);
  await expect
    .poll(
      async () => (await visitor().auth.signInWithPassword({ email, password: PASSWORD })).error,
    )
    .toBeNull();
}

test('a sign-up is confirmed by code, and its address is then taken', async ({
  page,
  newWindow,
}) => {
  const email = newEmail();
  await signUp(page, email);
  await confirmAndKeepPassword(page, email);

  const latecomer = await newWindow();
  await signUp(latecomer, email);
  await expect(latecomer.getByRole('alert')).toContainText('already has an account');
});

test('of two sign-ups, the password of the one that is confirmed holds', async ({ page }) => {
  const email = newEmail();
  await visitor().auth.signUp({ email, password: 'an earlier password' });
  await moveLastMail(email, '-1 hour');
  await signUp(page, email);
  await confirmAndKeepPassword(page, email);
});

test('a sign-up left unconfirmed is finished at sign-in, with a new code', async ({ page }) => {
  const email = newEmail();
  const requested = [];
  page.on('request', (request) => requested.push(new URL(request.url()).pathname));
  await visitor().auth.signUp({ email, password: PASSWORD });
  await moveLastMail(email, '1 hour');
  await page.goto('/sign-in');
  await signIn(page, email);
  await expect(text(page, 'Check your email')).toBeVisible();
  await moveLastMail(email, '-1 hour');
  await button(page, 'Send a new code').click();
  await expect(text(page, 'A new code is on its way.')).toBeVisible();
  await confirmAndKeepPassword(page, email);
  // Hosted Auth erases an unconfirmed account's password on this call. The light emulator does not.
  expect(requested).not.toContain('/auth/v1/otp');
});

test('the password of an abandoned sign-up is not set by a later code', async ({ page }) => {
  const email = newEmail();
  const methods = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/auth/v1/user')) methods.push(request.method());
  });
  await page.goto(`/sign-in?email=${email}`);
  await button(page, 'Create an account').click();
  await field(page, 'Password').fill("a stranger's password");
  await button(page, 'Create account').click();
  await expect(text(page, 'Check your email')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await button(page, 'Back').click();

  await moveLastMail(email, '-1 hour');
  await button(page, 'Email me a code instead').click();
  await button(page, 'Email me a code').click();
  await enterCode(page, email);
  expect(methods).not.toContain('PUT');
});
