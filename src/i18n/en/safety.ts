export const safety = {
  block: {
    action: 'Block {{name}}',
    undo: 'Unblock {{name}}',
    title: 'Block {{name}}?',
    message: 'Neither of you will be able to message the other. You can unblock them at any time.',
    confirm: 'Block',
  },
  report: {
    title: {
      thread: 'Report this conversation',
      listing: 'Report this listing',
      review: 'Report this review',
    },
    privacy: "Our team gets a copy to look into. We won't say who reported it.",
    reason: "What's wrong?",
    reasons: { scam: 'Scam', abuse: 'Abuse', spam: 'Spam', other: 'Other' },
    note: 'Tell us more',
    send: 'Send report',
    sent: "Thank you. We'll look into it.",
  },
  errors: {
    report_reason_required: "Choose what's wrong.",
    too_many_reports: "You've sent a lot of reports today. Try again tomorrow.",
    account_suspended: 'Our team has stopped this account from posting and messaging.',
  },
} as const;
