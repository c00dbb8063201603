export const realWeddings = {
  title: 'Real weddings',
  detailTitle: 'Real wedding',
  withVendor: 'Real weddings here',
  vendors_one: '{{count}} vendor',
  vendors_other: '{{count}} vendors',
  credits: 'Who made it happen',
  none: {
    title: 'The first weddings are on their way',
    message: "You'll see how other couples did it, and which vendors they chose.",
    action: 'Browse vendors',
  },
  gone: {
    title: 'This wedding is no longer shown',
    message: 'It has been taken down, or the link is missing its end.',
    action: 'See other weddings',
  },
} as const;
