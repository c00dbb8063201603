import { z } from 'zod';
import { Refusal, serve } from '../_shared/http.ts';
import { dataOf, requireUser, service } from '../_shared/supabase.ts';

async function removeFiles(account: string): Promise<void> {
  const files = await dataOf(service.rpc('account_files', { account }));
  if (files.length === 0) return;
  const { data: removed, error } = await service.storage.from('dresses').remove(files);
  if (error) throw error;
  if (removed.length > 0) await removeFiles(account);
}

serve(z.object({ account: z.uuid().optional() }), async (meant, request) => {
  const { id: account } = await requireUser(request);
  // Another browser tab may have signed in as someone else.
  if (meant.account && meant.account !== account) throw new Refusal(401, 'signed_out');
  // Files go first: if that fails, the user can still sign in and try again.
  await removeFiles(account);
  await dataOf(service.rpc('delete_account', { account }));
  // Another of their phones may have been uploading meanwhile.
  await removeFiles(account).catch(console.error);
  return { deleted: true };
});
