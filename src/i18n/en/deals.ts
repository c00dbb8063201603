export const deals = {
  title: 'Deals',
  featured: 'Featured deals',
  exclusive: 'Exclusive',
  ends: { today: 'Ends today', tomorrow: 'Ends tomorrow', on: 'Ends {{day}}' },
  copy: 'Copy code {{code}}',
  copied: 'Code copied. Quote it when you book.',
  notCopied: "That didn't copy. The code is {{code}}.",
  mention: 'Just mention Irie Do',
  more: 'More deals',
  none: {
    title: 'No deals just now',
    message: 'Offers from our vendors show here for as long as they run, so look again soon.',
    action: 'Browse vendors',
  },
} as const;
