import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { withLargeText } from './largeText';

const PHONE = { width: 390, height: 844 };
const OTHER_SIZES = { small: { width: 320, height: 568 }, desktop: { width: 1280, height: 800 } };

async function shoot(page, file) {
  // Lets fades finish and lists measure themselves.
  await page.waitForTimeout(300);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.screenshot({ path: `screens/${file}.png` });
}

/**
 * Saves the screen in light and dark, and holds both to axe.
 * ALL_SIZES=1 adds 200% text and two more widths.
 */
export async function photograph(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await shoot(page, `${name}-${colorScheme}`);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 240)}`),
    );
    expect.soft(faults, `${name}, ${colorScheme}`).toEqual([]);
  }
  if (!process.env.ALL_SIZES) return;
  await withLargeText(page, () => shoot(page, `${name}-large-text`));
  for (const [size, viewport] of Object.entries(OTHER_SIZES)) {
    await page.setViewportSize(viewport);
    await shoot(page, `${name}-${size}`);
  }
  await page.setViewportSize(PHONE);
}
