import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addGuest, newCouple, newStaff, sql } from '../../tests/support/backend';
import { button, choose, expect, goOffline, goOnline, openAs, test, text } from '../support/app';
import { checkbox, chooseListFile, pasteList } from '../support/lists';

const guestsOf = async ({ wedding }) => [
  ...(await sql`select name, side, allowance, party_count from guests where wedding_id = ${wedding.id} order by name`.values()),
];

test('a list pasted offline is corrected and added, and its export adds nobody twice', async ({
  page,
}) => {
  const couple = await newCouple();
  await openAs(page, couple, '/plan?tool=guests');
  await button(page, 'Paste or import a list').click();
  await expect(button(page, 'Preview')).toBeVisible();
  await goOffline(page);
  await pasteList(
    page,
    'Name\tSide\tPlates\tRSVP',
    'Zoë Blake\tGroom\t3\tYes',
    'Mass Joe\t\t1\t',
    'Ask Mum\t\t\t',
  );
  await choose(page, 'Plates', 'Allowance');
  await page.getByRole('radio', { name: 'Tanya' }).click();
  await checkbox(page, 'Ask Mum').click();
  await button(page, 'Add 2 guests').click();
  await expect(button(page, /^Zoë Blake.*party of 3/)).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => guestsOf(couple))
    .toEqual([
      ['Mass Joe', 'shared', 1, 0],
      ['Zoë Blake', 'partnerB', 3, 3],
    ]);

  await button(page, 'Import or export').click();
  const downloading = page.waitForEvent('download');
  await button(page, /^Export as CSV/).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Guest list.csv');
  await button(page, 'Import or export').click();
  await button(page, /^Paste or import a list/).click();
  await chooseListFile(page, readFileSync(await download.path()));
  await expect(checkbox(page, '2 already there')).toBeChecked();
  await expect(button(page, 'Nothing new to add')).toBeDisabled();
});

test('a list past a limit is refused, and one that fills the wedding goes in', async ({ page }) => {
  const couple = await newCouple();
  await addGuest(couple);
  const cousins = (count) =>
    Array.from({ length: count }, (_, n) => `Cousin ${n},cousin${n}@example.com`).join('\n');
  await openAs(page, couple, '/guest/import');
  await chooseListFile(page, Buffer.alloc(2 * 1024 * 1024 + 1, 'a'));
  await expect(text(page, /That list is over 2 MB/)).toBeVisible();
  await chooseListFile(page, cousins(2001));
  await expect(text(page, /more than 2,000 rows/)).toBeVisible();
  await chooseListFile(page, cousins(2000));
  await expect(text(page, /room for 1,999 more/)).toBeVisible();
  await checkbox(page, 'Cousin 0').click();
  await button(page, 'Add 1,999 guests').click();
  await expect(text(page, '1,999 guests added')).toBeVisible();
  await expect.poll(async () => (await guestsOf(couple)).length, { timeout: 60_000 }).toBe(2000);
});

test('staff import vendors, and importing again updates them', async ({ page }) => {
  const name = `Sweet Sop ${randomUUID().slice(0, 6)}`;
  await openAs(page, await newStaff(), '/staff/vendor-import');
  await chooseListFile(
    page,
    `Vendor,Type,Town,About\n${name},Bakery,MoBay,Black cake\nOne Drop,DJ,Negril,`,
  );
  await page.getByRole('switch', { name: /^Publish new vendors/ }).click();
  await button(page, 'Import 1 vendor').click();
  await expect(text(page, '1 added, 0 updated')).toBeVisible();

  await button(page, /^Import vendors/).click();
  await pasteList(page, 'Name,Parish,Price', `${name},Saint James,20k - 90k`);
  await expect(checkbox(page, '1 already there')).toBeChecked();
  await button(page, 'Import 1 vendor').click();
  await expect(text(page, '0 added, 1 updated')).toBeVisible();
  expect([...(await sql`select * from vendors where name = ${name}`)]).toMatchObject([
    {
      category: 'cake',
      town: 'Montego Bay',
      description: 'Black cake',
      price_max_jmd: 90_000,
      published: false,
    },
  ]);
});
