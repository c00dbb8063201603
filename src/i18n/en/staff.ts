export const staff = {
  title: 'Staff console',
  closed: {
    title: 'For Irie Do staff',
    message: 'This part of the app needs a staff account.',
    signIn: 'Sign in',
    home: 'Go to Home',
  },
  groups: { couples: 'Couples', service: 'Running the service' },
  tools: {
    chats: { title: 'Chat inbox', caption: 'Answer couples and suggest vendors' },
    deliveries: { title: 'Push deliveries', caption: 'What was sent, delivered or dropped' },
  },
  waiting: '{{count}} waiting',
  chats: {
    waiting: 'Waiting for an answer',
    answered: 'Answered',
    emptyTitle: 'No chats yet',
    emptyMessage: 'When a couple writes to their assistant, it shows here.',
    chooseTitle: 'Choose a chat',
    chooseMessage: 'The couple who has waited longest is at the top.',
    date: 'Date',
    noDate: 'Not set',
    parish: 'Parish',
    budget: 'Budget',
    noWedding: "They haven't set up a wedding yet.",
  },
} as const;
