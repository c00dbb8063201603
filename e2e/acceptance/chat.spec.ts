import { newCouple } from '../../tests/support/backend';
import { textsIn } from '../../tests/support/chat';
import { button, expect, field, goOffline, goOnline, openAs, test, text } from '../support/app';
import { write } from '../support/chat';

test('check 9: a message sent offline shows "Sending…" and is delivered after reconnecting', async ({
  page,
}) => {
  const couple = await newCouple();
  await openAs(page, couple, '/messages');
  await expect(button(page, /^Wedding assistant/)).toBeVisible();
  await goOffline(page);
  await button(page, /^Wedding assistant/).click();
  await write(page, 'We need a venue');
  await field(page, 'Message').fill('Near Ochi, please');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Near Ochi'));
  await button(page, 'Send').click();
  await expect(text(page, 'Sending…')).toHaveCount(2);

  await page.reload();
  await expect(text(page, 'Sending…')).toHaveCount(2);
  await expect(field(page, 'Message')).toHaveValue('');
  expect(await textsIn(couple.id)).toEqual([]);

  await goOnline(page);
  await expect(text(page, 'Sending…')).toHaveCount(0);
  await expect(text(page, 'We need a venue')).toHaveCount(1);
  expect(await textsIn(couple.id)).toEqual(['We need a venue', 'Near Ochi, please']);
});
