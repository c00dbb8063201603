import { act, screen, waitFor } from '@testing-library/react-native';
import { formatTime } from '@/domain/dates';
import { newCouple, newStaff, sql } from '../support/backend';
import { addVendor } from '../support/catalogue';
import { say } from '../support/chat';
import { centre, events } from '../support/notificationCentre';
import { openApp, press, rememberSignIn, setRadio, type } from '../support/phone';

test('a first message, written offline with a card, survives a restart and gets its answer', async () => {
  const [couple, staff, vendor] = await Promise.all([newCouple(), newStaff(), addVendor()]);
  await rememberSignIn(couple);
  await openApp(`/thread/${couple.id}?vendor=${vendor.id}`);
  await screen.findByText(vendor.name);
  await setRadio(false);
  await type('Message', 'Are they free in April?');
  await press('Send');
  await screen.findByText('Sending…', { includeHiddenElements: true });

  screen.unmount();
  await openApp(`/thread/${couple.id}`);
  await screen.findByText('Sending…');
  await setRadio(true);
  await waitFor(() => expect(screen.queryAllByText('Sending…').length).toBe(0));
  expect([
    ...(await sql`select text, vendor_card_id from messages where thread_id = ${couple.id}`),
  ]).toEqual([{ text: 'Are they free in April?', vendor_card_id: vendor.id }]);

  await say(staff, couple.id, 'They are!');
  await screen.findByText('They are!');

  // Only the system's zone changes, as under Hermes.
  const timeZone = (centre.timeZone = 'Asia/Kathmandu');
  await act(async () => events.emit('onCalendarSettingsChanged'));
  const [{ sent_at }] = await sql`select sent_at from messages where sender_id = ${couple.id}`;
  const there = sent_at.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  await screen.findByText(formatTime(there));
});
