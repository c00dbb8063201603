export const discover = {
  title: 'Discover',
  assistant: {
    title: 'Find the right vendors',
    caption: 'Tell your free wedding assistant what you have in mind.',
  },
} as const;
