import { registerDevice } from '../devices';
import type { Demo } from '../accounts';

/** A phone for each account, so that its pushes show on the outside page. Last, so the demo's own history sends none. */
export async function seed({ couple, seller, staff }: Demo): Promise<void> {
  await Promise.all([
    registerDevice(couple, { token: 'ExponentPushToken[tanya]', platform: 'ios' }),
    registerDevice(seller, { token: 'ExponentPushToken[keisha]' }),
    registerDevice(staff, { token: 'ExponentPushToken[staff]' }),
  ]);
}
