export const dresses = {
  title: 'Dresses for sale',
  detailTitle: 'Dress',
  sized: 'Size {{size}}',
  conditions: { new: 'New', likeNew: 'Like new', good: 'Good', fair: 'Fair' },
  statuses: {
    awaitingFee: "This listing isn't public, as its fee hasn't been paid.",
    pendingReview: 'This listing goes public once our team has approved it.',
    live: 'This is your listing, as buyers see it.',
    sold: 'This dress is sold, so the listing is no longer public.',
    rejected: "This listing wasn't approved, so it isn't public.",
    removed: 'This listing has been removed.',
  },
  unnamedSeller: 'Private seller',
  listedOn: 'Listed on {{day}}',
  messageSeller: 'Message seller',
  advice: {
    title: 'See it before you pay',
    caption: 'You pay the seller directly. Meet somewhere public, and try it on first.',
  },
  none: {
    title: 'No dresses just now',
    message: 'Brides list theirs here after the big day, so look again soon.',
  },
  gone: {
    title: 'This dress is no longer for sale',
    message: 'It has been sold or taken down.',
    action: 'See other dresses',
  },
} as const;
