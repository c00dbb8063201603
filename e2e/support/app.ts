import { expect, test as base } from '@playwright/test';
import { formatDay } from '@/domain/dates';
import { CACHE_PREFIX } from '@/lib/userDisk';
import { API_URL, PASSWORD, visitor } from '../../tests/support/backend';
import { keepClearOfMidnight } from '../../tests/support/midnight';

export { expect };

/** Fails any test whose page throws or logs an error. */
export const test = base.extend({
  pageErrors: [
    async ({ context }, run) => {
      const errors = [];
      watchForErrors(context, errors);
      await run(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  oneDay: [({}, run) => keepClearOfMidnight(60_000).then(run), { auto: true, timeout: 90_000 }],
  /** Opens another person's browser. */
  newWindow: async ({ browser, pageErrors }, run) => {
    const contexts = [];
    await run(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watchForErrors(context, pageErrors);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});

function watchForErrors(context, errors) {
  context.on('weberror', (event) => errors.push(event.error().stack));
  context.on('console', (message) => {
    // The browser itself logs each request that the backend refuses or never answers.
    const isBackendNo =
      message.text().startsWith('Failed to load resource') &&
      message.location().url.startsWith(API_URL);
    if (message.type() === 'error' && !isBackendNo)
      errors.push(`${message.text()} ${message.location().url}`);
  });
}

/** Opens the app on a device where `account` has signed in but nothing has been pulled yet. */
export async function openAs(page, { email }, path = '/') {
  const { data } = await visitor().auth.signInWithPassword({ email, password: PASSWORD });
  await openWith(
    page,
    path,
    { identity: { id: data.user.id, email } },
    { 'irie:session': JSON.stringify(data.session) },
  );
}

/** Opens the app past Welcome, with nobody signed in. */
export function openAsVisitor(page, path = '/') {
  return openWith(page, path, {}, {});
}

async function openWith(page, path, device, stored) {
  await page.context().addInitScript(
    ([origin, entries]) => {
      if (location.origin === origin && localStorage.length === 0)
        Object.assign(localStorage, entries);
    },
    [
      process.env.EXPO_PUBLIC_SITE_URL,
      {
        ...stored,
        [`${CACHE_PREFIX}:device`]: JSON.stringify({
          state: { welcomed: true, ...device },
          version: 0,
        }),
      },
    ],
  );
  await page.goto(path);
}

/** Cuts off the backend. The app's own files still load, as they would on a phone. */
export async function goOffline(page) {
  await page.context().route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  await expect(text(page, /You're offline/).first()).toBeVisible();
}

export async function goOnline(page) {
  await page.context().unroute(`${API_URL}/**`);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
/** Text on the screen in front: those behind it stay in the page, hidden. */
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** Pages forward from the month that the calendar opens on. */
export async function pickDate(page, label, day) {
  await button(page, new RegExp(`^${label}:`)).click();
  await button(page, 'Next month').waitFor();
  while (!(await text(page, formatDay(day, 'monthYear')).isVisible()))
    await button(page, 'Next month').click();
  await page.getByRole('radio', { name: formatDay(day, 'full'), exact: true }).click();
}
