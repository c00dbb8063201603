import { screen } from '@testing-library/react-native';
import { newCouple, sql } from '../support/backend';
import { cardPageNumber, closeCardPage } from '../support/cardBrowser';
import { centre } from '../support/notificationCentre';
import { CARDS, payAt } from '../support/payments';
import { openApp, press, rememberSignIn, type } from '../support/phone';
import { library } from '../support/photoLibrary';
import { filesOf } from '../support/selling';

test('a dress is listed with a second card, and its seller is then offered notifications', async () => {
  centre.permission = 'undetermined';
  const seller = await newCouple();
  await rememberSignIn(seller);
  await openApp('/sell');
  library.chosen = [{ width: 3000, height: 4000 }];
  await press('Add: Photos');
  await screen.findByLabelText('Photo 1');
  await type('Title', 'Tulle gown');
  await type('Size', '8');
  await press('Good', 'radio');
  await type('Price', '45k');
  await press(/^Parish/);
  await press('Portland', 'radio');

  await press(/listing fee$/);
  closeCardPage(await payAt(await cardPageNumber(1), CARDS.declined));
  await press('Try another card');
  await press(/listing fee$/);
  closeCardPage(await payAt(await cardPageNumber(2)));
  await press('Turn on notifications');
  await screen.findByText('Your dress is in review');

  const listings =
    await sql`select status, price_jmd from dress_listings where seller_id = ${seller.id}`;
  expect([...listings]).toEqual([{ status: 'pendingReview', price_jmd: 45_000 }]);
  expect(await filesOf(seller)).toHaveLength(2);
});
