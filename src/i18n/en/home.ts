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
} as const;
