export const advice = {
  title: 'Advice',
  topics: {
    planning: 'Planning',
    paperwork: 'Paperwork',
    budget: 'Budget',
    guests: 'Guests',
    traditions: 'Traditions',
    trends: 'Trends',
  },
  minutes: '{{count}} min',
  readingTime: '{{count}} min read',
  keepReading: 'Keep reading',
  linkFailed: 'No app here can open {{link}}.',
  ask: { title: 'Still have a question?', caption: 'Your wedding assistant answers for free.' },
  none: {
    title: 'Nothing to read here yet',
    message: "We're writing guides to marrying in Jamaica. Until then, ask us anything.",
    action: 'Ask your assistant',
  },
  gone: {
    title: 'This post is no longer here',
    message: 'It has been taken down, or the link is missing its end.',
    action: 'See other advice',
  },
} as const;
