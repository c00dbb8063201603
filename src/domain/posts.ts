export const POST_TOPICS = [
  'planning',
  'paperwork',
  'budget',
  'guests',
  'traditions',
  'trends',
] as const;

export type PostTopic = (typeof POST_TOPICS)[number];

export function isSafeLink(href: string): boolean {
  return /^(https:\/\/|mailto:|tel:)\S+$/i.test(href);
}

/** A post's pictures are paths in the catalogue, so reading one calls on no other server. */
export function isCataloguePath(source: string): boolean {
  return /^[\w-]+(\/[\w-]+)*\.(jpe?g|png|webp)$/.test(source);
}
