export const home = {
  days_one: 'day',
  days_other: 'days',
  countdown: { unset: 'Set your date', today: 'Today', married: 'Married!' },
  rsvps: 'RSVPs',
  attending: 'attending',
  replies: '{{declined}} declined · {{waiting}} waiting',
  noGuests: 'Add your first guest',
  upNext: 'Up next',
  allDone: 'Nothing left to do. Enjoy it!',
  sell: {
    title: 'Sell dress',
    caption: 'Give yours a second big day. It stays listed until it sells.',
  },
  greeting: {
    visitor: {
      title: 'Your Jamaican wedding starts\u00a0here',
      message:
        'A checklist made for the island, your guests and your budget. Free, and it works offline.',
      action: 'Sign in to start',
    },
    couple: {
      title: 'Ready to start planning?',
      message:
        "Tell us your names and parish, and you'll have a checklist in a minute. The date can wait.",
      action: 'Set up your wedding',
    },
    staff: {
      title: 'Welcome back',
      message: 'Answer couples, publish what is new and look into reports.',
      action: 'Open the console',
    },
  },
  vendors: { title: 'Browse vendors', caption: 'Venues, cakes, music and more, by parish' },
} as const;
