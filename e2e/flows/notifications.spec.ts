import { addGuest, newCouple, newStaff, sql } from '../../tests/support/backend';
import { newDressThread, say } from '../../tests/support/chat';
import { button, expect, goOffline, goOnline, openAs, tab, test, text } from '../support/app';
import { write } from '../support/chat';
import { addEntries, banner, bell, makeDueToday, openListening } from '../support/notifications';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function writeAs(page, account, thread, words) {
  await openAs(page, account, `/thread/${thread}`);
  await write(page, words);
}

async function expectToldThenOpen(page, words) {
  await expect(banner(page)).toContainText(words);
  await expect(bell(page, 1)).toBeAttached();
  await banner(page).getByText(words).click();
}

async function expectReadOnReturn(page) {
  await button(page, 'Back').click();
  await expect(bell(page, 0)).toBeVisible();
}

test.describe('in the other window, without a reload', () => {
  test('a staff reply raises the bell and a banner, which opens the thread', async ({
    page,
    newWindow,
  }) => {
    const [couple, staff] = await Promise.all([newCouple(), newStaff()]);
    await say(couple, couple.id, 'We need a garden venue');
    await openListening(page, couple);
    await writeAs(await newWindow(), staff, couple.id, 'Try Pimento Hill');

    await expectToldThenOpen(page, 'Try Pimento Hill');
    await expect(heading(page, 'Wedding assistant')).toBeVisible();
    await expect(text(page, 'Try Pimento Hill')).toBeVisible();
    await expectReadOnReturn(page);
  });

  test('an RSVP raises the bell and a banner, which opens the guest', async ({
    page,
    newWindow,
  }) => {
    const couple = await newCouple();
    const guest = await addGuest(couple);
    await openListening(page, couple);
    const guestPage = await newWindow();
    await guestPage.goto(guest.path);
    await guestPage.getByRole('radio', { name: 'Declining' }).click();
    await button(guestPage, 'Send reply').click();

    await expectToldThenOpen(page, "Aunt Pearl can't make it");
    await expect(page).toHaveURL(`/guest/${guest.id}`);
    await expectReadOnReturn(page);
  });

  test('a dress message raises the bell and a banner, which opens the thread', async ({
    page,
    newWindow,
  }) => {
    const { buyer, seller, thread } = await newDressThread();
    await openListening(page, seller);
    await writeAs(await newWindow(), buyer, thread, 'Is the veil included?');

    await expectToldThenOpen(page, 'Is the veil included?');
    await expect(page).toHaveURL(`/thread/${thread}`);
    await expect(text(page, 'Is the veil included?')).toBeVisible();
    await expectReadOnReturn(page);
  });
});

test('the inbox filters, and pages back to its oldest entry', async ({ page }) => {
  const couple = await newCouple({ date: null });
  await addEntries(couple, 'chat', ['The oldest']);
  await addEntries(
    couple,
    'rsvp',
    Array.from({ length: 70 }, (_, n) => `Guest ${n}`),
  );
  await openAs(page, couple);
  await bell(page, 71).click();
  await text(page, 'Guest 69').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, 'The oldest')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await tab(page, 'Messages').click();
  await expect(text(page, 'The oldest')).toBeVisible();
  await expect(text(page, /^Guest \d/)).toHaveCount(0);
});

test('offline, the inbox survives a restart, and what is done in it is sent later', async ({
  page,
}) => {
  const couple = await newCouple({ date: null });
  await addEntries(couple, 'rsvp', ['Omar is attending']);
  const task = await makeDueToday(page, couple);
  await openAs(page, couple, '/notifications');
  await expect(text(page, 'Omar is attending')).toBeVisible();
  await page.waitForFunction(() =>
    Object.values(localStorage).some((stored) => /"pages".*Omar/.test(stored)),
  );

  await goOffline(page);
  await button(page, 'Mark all read').click();
  await button(page, 'Mark done').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.goto('/');
  await bell(page, 0).click();
  await tab(page, 'RSVPs').click();
  await expect(text(page, 'Omar is attending')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);

  await goOnline(page);
  await expect
    .poll(async () => [
      ...(await sql`select done, read_at is not null as read from tasks, notifications
        where tasks.id = ${task.id} and user_id = ${couple.id}`),
    ])
    .toEqual([{ done: true, read: true }]);
});

test('settings reach the account, and a banner keeps hidden text hidden', async ({ page }) => {
  const { buyer, seller, thread } = await newDressThread();
  await openListening(page, seller, '/profile');
  await button(page, /^Notification settings/).click();
  for (const name of ['RSVPs', 'Show message text'])
    await page.getByRole('switch', { name }).click();
  await button(page, /^Quiet hours/).click();
  await page.getByRole('switch', { name: 'Keep quiet every day' }).click();
  await button(page, /^From/).click();
  await page.getByRole('radio', { name: '9:00 pm' }).click();
  await button(page, 'Close').click();
  await expect(text(page, '9:00 pm to 7:00 am, no sound')).toBeVisible();
  await expect
    .poll(async () => (await sql`select * from users where id = ${seller.id}`)[0])
    .toMatchObject({
      notify_chat: true,
      notify_rsvp: false,
      show_message_text: false,
      quiet_hours: true,
      quiet_from: '21:00',
    });

  await say(buyer, thread, 'Is the veil included?');
  await expect(banner(page)).toContainText('New message');
  await expect(banner(page)).not.toContainText('veil');
});
