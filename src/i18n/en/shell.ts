export const shell = {
  tabs: { home: 'Home', plan: 'Plan', profile: 'Profile' },
  tools: {
    label: 'Planning tools',
    checklist: 'Checklist',
    guests: 'Guests',
    budget: 'Budget',
    wishlist: 'Wishlist',
  },
  offlinePlanning: "You're offline. Changes will sync later.",
  refused: {
    title_one: "A change wasn't saved",
    title_other: "{{count}} changes weren't saved",
    more: 'And {{count}} more.',
    understood: 'OK',
  },
  start: {
    title: 'Plan it all in one place',
    message:
      'A checklist made for Jamaica, your guests and your budget. Free, and it works offline.',
    signIn: 'Sign in to start',
    setUp: 'Set up your wedding',
    staff: 'Staff accounts have no wedding to plan. Your console is in Profile.',
  },
  gone: {
    title: 'This is no longer here',
    message: 'It may have been deleted on another phone.',
    action: 'Go to your plan',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your plans are safe. Try again, and reopen the app if it keeps happening.',
  },
  unknownLink: {
    title: "We can't find that page",
    message: 'The link may be old, or missing its end.',
    action: 'Go to Home',
  },
  missingSettings: {
    title: 'Irie Do needs its settings',
    message:
      "This build doesn't know which Supabase project to use. Set these two, then build it again.",
  },
} as const;
