import { addGuest, newCouple } from '../../tests/support/backend';
import { button, expect, field, openAs, test, text } from '../support/app';
import { reachFee } from '../support/selling';
import { payButton, reachCheckout } from '../support/shop';

/** Both taps land on the same control, as they do on a phone that is slow to draw. */
const tapTwice = (control) =>
  control.evaluate(async (element) => {
    element.click();
    await new Promise((resume) => setTimeout(resume));
    element.click();
  });

test('double taps open a guest once and delete them once, so Undo works', async ({ page }) => {
  const couple = await newCouple();
  await addGuest(couple);
  await openAs(page, couple);
  await button(page, /^RSVPs/).click();
  await tapTwice(button(page, /^Aunt Pearl/));
  await tapTwice(button(page, 'Delete guest'));
  await expect(text(page, "Who's coming?")).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Aunt Pearl/)).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the second tap of two presses nothing that the first brought up', async ({ page }) => {
    await openAs(page, await newCouple(), '/guest/import');
    await page.getByRole('textbox').fill('Aunt Pearl');
    const { x, y } = await button(page, /^Preview/).boundingBox();
    const devTools = await page.context().newCDPSession(page);
    const tapAt = async (timestamp) => {
      const touch = (type, touchPoints) =>
        devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
      await touch('touchStart', [{ x: x + 150, y: y + 25 }]);
      await touch('touchEnd', []);
    };

    const seconds = Date.now() / 1000;
    await tapAt(seconds);
    await expect(button(page, 'Add 1 guest')).toBeVisible();
    await tapAt(seconds + 0.2);
    await button(page, 'Back').click();
    await expect(page.getByRole('textbox')).toHaveValue('Aunt Pearl');
  });
});

test("the browser's Back and reload ask before dropping what was typed", async ({ page }) => {
  await openAs(page, await newCouple(), '/plan');
  await button(page, 'Add a task').click();
  await field(page, 'Task').fill('Order ice');
  // Playwright's own `goBack` would wait for the navigation that the form stops.
  const browser = await page.context().newCDPSession(page);
  const pressBack = async () => {
    const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  };

  await pressBack();
  await button(page, 'Keep editing').click();
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate(() => location.reload());
  await asked;
  await expect(field(page, 'Task')).toHaveValue('Order ice');

  await pressBack();
  await button(page, 'Discard').click();
  await expect(text(page, '0 of 40 done')).toBeVisible();
  await expect(page).toHaveURL('/plan');
});

for (const [form, reach, call, lastCall, behind] of [
  ['checkout', reachCheckout, '**/reserve-stock', '**/reserve-stock', '/cart'],
  ['dress form', reachFee, '**/save_listing', '**/dress_listings?*', '/dresses'],
]) {
  test(`a ${form} that is left while it saves opens no card page`, async ({ page }) => {
    const { statuses } = await reach(page);
    const held = new Promise((hold) => page.route(call, hold, { times: 1 }));
    await payButton(page).click();
    const request = await held;
    await button(page, 'Close').click();
    await button(page, 'Leave anyway').click();
    await expect(page).toHaveURL(behind);

    await Promise.all([page.waitForResponse(lastCall), request.continue()]);
    // Nothing marks a page that does not open.
    await page.waitForTimeout(1000);
    expect(new URL(page.url()).pathname).toBe(behind);
    expect(await statuses()).toHaveLength(1);
  });
}

test('a link to a guest called "constructor" finds nobody', async ({ page }) => {
  const couple = await newCouple();
  await addGuest(couple);
  await openAs(page, couple, '/guest/constructor');
  await expect(text(page, 'This is no longer here')).toBeVisible();
  await page.reload();
  await expect(text(page, 'This is no longer here')).toBeVisible();
});
