import { screen } from '@testing-library/react-native';
import { newCouple, sql } from '../support/backend';
import { addVendor } from '../support/catalogue';
import { newMark } from '../support/directory';
import { openApp, press, rememberSignIn, setRadio, type } from '../support/phone';

test('a couple find a vendor, hire them offline, and review them once the signal is back', async () => {
  const [couple, vendor] = await Promise.all([newCouple(), addVendor({ name: newMark() })]);
  await rememberSignIn(couple);
  await openApp('/vendors');
  await type('Search vendors', vendor.name);
  await screen.findByText('1 vendor');
  await press(new RegExp(`^${vendor.name}`));
  await press('Hire');
  await setRadio(false);
  await press('Add to budget');
  await press('4 stars', 'radio');
  await setRadio(true);
  await type('Your review', 'Kind from the first call.');
  await press('Post review');
  await screen.findByText('1 review');
  expect([...(await sql`select rating from reviews where user_id = ${couple.id}`)]).toEqual([
    { rating: 4 },
  ]);
});
