import type { Demo } from '../accounts';

export async function seed({ couple }: Demo): Promise<void> {
  const { data: dress } = await couple.api
    .from('dress_listings')
    .select('id')
    .eq('title', 'Satin column')
    .single()
    .throwOnError();
  await couple.api
    .rpc('file_report', {
      id: crypto.randomUUID(),
      kind: 'listing',
      target: dress.id,
      reason: 'other',
      note: "I think I've seen these same photos on a shop's website.",
    })
    .throwOnError();
}
