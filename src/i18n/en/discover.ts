export const discover = {
  title: 'Discover',
  shortcuts: {
    deals: 'Deals',
    shop: 'Shop',
    dresses: 'Dresses',
    weddings: 'Weddings',
    advice: 'Advice',
  },
  none: {
    title: 'Ideas are on their way',
    message: 'Real weddings, dresses for sale and advice will show here as they arrive.',
  },
  assistant: {
    title: 'Find the right vendors',
    caption: 'Tell your free wedding assistant what you have in mind.',
  },
} as const;
