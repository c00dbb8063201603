import { runHistory } from '../../bench/sync/history';
import { API_URL, sql } from '../support/backend';

const backend = { url: API_URL, anonKey: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY, sql };

test.each([0, 1, 25, 28, 29, 257])(
  'history %i ends with both phones and the server equal to the model',
  async (seed) => {
    const { faults, edits } = await runHistory(backend, seed);
    expect(faults).toEqual([]);
    expect(edits.size).toBeGreaterThan(20);
  },
);
