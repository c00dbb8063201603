import { daysFromNow, mailTo, newCouple, newEmail, PASSWORD } from '../../tests/support/backend';
import { button, choose, expect, field, openAs, pickDate, tab, test, text } from '../support/app';

async function addAndInviteAuntPearl(page, email) {
  await openAs(page, await newCouple());
  await tab(page, 'Plan').click();
  await tab(page, 'Guests').click();
  await button(page, 'Add a guest').first().click();
  await field(page, 'Name').fill('Aunt Pearl');
  await field(page, 'Email').fill(email);
  await button(page, 'More: Allowance').click();
  await button(page, 'Save').click();
  await expect(button(page, /Aunt Pearl.*up to 2.*Not invited/)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Select Aunt Pearl' }).click();
  await button(page, 'Send invitations').click();
  await expect(text(page, '1 invitation sent')).toBeVisible();
  await button(page, 'Done').click();
}

test('check 1: a new user signs up, and sees "100 days" and the preset tasks', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Sign in with email').click();
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill(newEmail());
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await field(page, 'Your name').fill('Tanya');
  await field(page, "Your partner's name").fill('Andre');
  await pickDate(page, 'Wedding date', daysFromNow(100));
  await choose(page, 'Parish', 'St Ann');
  await field(page, 'Estimated budget').fill('1.5m');
  await button(page, 'Start planning').click();

  await expect(text(page, '100 days')).toBeVisible();
  await tab(page, 'Plan').click();
  await expect(text(page, '0 of 40 done')).toBeVisible();
  await expect(text(page, 'Agree your budget')).toBeVisible();
});

test('check 2: an invitation is sent, the guest becomes invited, and a mail with a link arrives', async ({
  page,
}) => {
  const email = newEmail();
  await addAndInviteAuntPearl(page, email);

  await expect(button(page, /Aunt Pearl.* Invited$/)).toBeVisible();
  expect(await mailTo(email)).toEqual([
    expect.objectContaining({ text: expect.stringMatching(/http:\S+\/rsvp\/\S+\/\S+/) }),
  ]);
});

test("check 3: a party of 3 is refused, 2 is accepted, and the couple's count updates", async ({
  page,
  newWindow,
}) => {
  const email = newEmail();
  await addAndInviteAuntPearl(page, email);
  const [mail] = await mailTo(email);

  const guest = await newWindow();
  await guest.setContent(mail.html);
  await guest.getByRole('link', { name: 'Reply to the invitation' }).click();
  await guest.getByRole('radio', { name: 'Attending' }).click();
  await button(guest, 'More: Number in your party').click();
  await button(guest, 'More: Number in your party').click();
  await button(guest, 'Send reply').click();
  await expect(guest.getByRole('alert')).toContainText('This invitation is for up to 2 people');

  await button(guest, 'Fewer: Number in your party').click();
  await button(guest, 'Send reply').click();
  await expect(text(guest, 'Thank you!')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Attending: 2 people' })).toBeVisible();
});
