export const rsvp = {
  opening: 'Opening your invitation',
  invited: "{{name}}, you're invited",
  dateToCome: 'Date to be announced',
  question: 'Will you be there?',
  attending: 'Attending',
  declining: 'Declining',
  party: 'Number in your party',
  partyHint_one: 'This invitation is for you alone',
  partyHint_other: 'Up to {{count}}, including you',
  overAllowance_one:
    'This invitation is for 1 person. Please lower the number, or ask {{couple}} about more seats.',
  overAllowance_other:
    'This invitation is for up to {{count}} people. Please lower the number, or ask {{couple}} about more seats.',
  dietary: 'Dietary note',
  dietaryExample: 'Such as “no shellfish”',
  send: 'Send reply',
  changeUntil: 'You can change it until {{day}}.',
  changeAnyTime: 'You can change it later from the same link.',
  thanks: 'Thank you!',
  yourReply: 'Your reply',
  coming: 'Attending, party of {{count}}',
  notComing: "You can't make it",
  toldComing: "{{couple}} can't wait to see you.",
  toldNotComing: "We've told {{couple}}. You'll be missed.",
  change: 'Change my reply',
  noReply: "You haven't replied",
  closed: 'Replies have closed. Please contact {{couple}} if your plans have changed.',
  notFound: {
    title: 'Invitation not found',
    message:
      'The link may be incomplete, or may have been replaced. Please ask the couple for a new one.',
  },
  errors: {
    answer_required: 'Please choose Attending or Declining.',
    rsvp_closed: 'Replies have closed. Please contact the couple.',
    invitation_not_found: 'Invitation not found',
  },
} as const;
