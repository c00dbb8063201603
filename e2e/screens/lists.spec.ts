import { addGuest, newCouple, newStaff } from '../../tests/support/backend';
import { button, expect, goOffline, openAs, test, text } from '../support/app';
import { checkbox, chooseListFile, pasteList } from '../support/lists';
import { photograph } from '../support/photograph';

test('importing guests', async ({ page }) => {
  const couple = await newCouple();
  await addGuest(couple, { email: null });
  await openAs(page, couple, '/plan?tool=guests');
  await button(page, 'Import or export').click();
  await photograph(page, 'import-actions');
  await button(page, /^Paste or import a list/).click();
  await chooseListFile(page, Buffer.from('Zoë Blake', 'latin1'));
  await expect(text(page, /CSV UTF-8/)).toBeVisible();
  await photograph(page, 'import-refused');
  await pasteList(
    page,
    'Our guest list',
    'Guest,Table,Email,Mobile,Side,Seats',
    'Zoë Blake,1,zoe@example.com,555-0142,Bride,2',
    'Rohan and Kerry-Ann Bailey,1,baileys@example.com,,Groom,4',
    'Grandma Hyacinth,2,,555-0177,Bride,1',
    'Aunt Pearl,2,,,,2',
    'Dane Hill,3,dane@example,,,1',
    'Netball club,4,,,,14',
  );
  await photograph(page, 'import-preview');
  await checkbox(page, '2 problems').click();
  await photograph(page, 'import-problems');
});

test('importing vendors', async ({ page }) => {
  await openAs(page, await newStaff(), '/staff/vendor-import');
  await pasteList(
    page,
    'Business,Type,Location,Price',
    'Zed Sop Oven,Bakery,MoBay,20k - 90k',
    'Zed Terrace,Venue,Ochi,from 250k',
    'Zed Drop,DJ,Negril,',
  );
  await photograph(page, 'import-vendors');
});

test('the account', async ({ page }) => {
  const couple = await newCouple();
  await addGuest(couple);
  await openAs(page, couple, '/profile');
  await button(page, /^Display name.*Tanya/).click();
  await photograph(page, 'account-name');
  await button(page, 'Close').click();
  await button(page, 'Change password').click();
  await button(page, 'Save').click();
  await photograph(page, 'account-password');
  await button(page, 'Close').click();
  await button(page, 'Delete account').scrollIntoViewIfNeeded();
  await photograph(page, 'account-rows');
  await button(page, 'Delete account').click();
  await photograph(page, 'account-delete');
  await goOffline(page);
  await button(page, 'Delete my account').click();
  await expect(text(page, "You're offline. Connect and try again.")).toBeVisible();
});
