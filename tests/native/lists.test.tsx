import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { addGuest, newCouple, sql } from '../support/backend';
import { openApp, press, rememberSignIn, type } from '../support/phone';

// Both only open a sheet that belongs to the phone.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function offerFile(bytes) {
  const file = new File(Paths.cache, 'picked.csv');
  file.create();
  file.write(new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: file.name }],
  });
  return file;
}

test('a picked file is read as strict UTF-8, and its copy is not kept', async () => {
  const couple = await newCouple();
  const list = 'Name,Seats\nZoë Blake,2';
  await rememberSignIn(couple);
  await openApp('/guest/import');
  offerFile(Buffer.from(list, 'latin1'));
  await press('Choose a CSV file');
  await screen.findByText(/Save it as "CSV UTF-8"/);
  if (Platform.OS === 'ios')
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        expect.stringContaining('CSV UTF-8'),
        { queue: true },
      ),
    );

  const copy = offerFile(Buffer.from(`\ufeff${list}`));
  await press('Choose a CSV file');
  await press('Add 1 guest');
  expect(copy.exists).toBe(false);
  await waitFor(async () =>
    expect([
      ...(await sql`select name, allowance from guests where wedding_id = ${couple.wedding.id}`),
    ]).toEqual([{ name: 'Zoë Blake', allowance: 2 }]),
  );
});

if (Platform.OS === 'android')
  test("Android's Back goes from the preview to what was pasted", async () => {
    await rememberSignIn(await newCouple());
    await openApp('/guest/import');
    await type(/paste your list/i, 'Miss Ivy');
    await press('Preview');
    await screen.findByText('Add 1 guest');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await screen.findByDisplayValue('Miss Ivy');
  });

test('the share sheet gets the guest list as a file, which goes with the account', async () => {
  const couple = await newCouple();
  await addGuest(couple, { email: null, attending: true, party_count: 2, dietary: 'No pork' });
  await rememberSignIn(couple);
  await openApp('/account/delete');
  await press('Export my guest list first');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect(await shared.text()).toContain('Aunt Pearl,,,Shared,2,Attending,2,No pork');

  await press('Delete my account');
  await press('Delete for good');
  await screen.findByRole('button', { name: 'Continue browsing' });
  expect(shared.exists).toBe(false);
});
