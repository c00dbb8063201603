export const invitations = {
  send: 'Send invitations',
  sendOne: 'Send invitation',
  sendAgain: 'Send again',
  sending: 'Sending invitations',
  progress: '{{done}} of {{total}}',
  copyLink: 'Copy link',
  copied: 'Link copied',
  share: 'Share',
  shareHint: 'By WhatsApp or another app',
  whatsApp: 'WhatsApp',
  otherApps: 'Another app',
  shareText: "{{guest}}, you're invited to the wedding of {{couple}}! Please reply here: {{link}}",
  markInvited: {
    title: 'Mark {{name}} as invited?',
    message: "They'll count among the replies you're waiting for.",
    confirm: 'Mark invited',
  },
  closed: {
    title: 'Replies have closed',
    message:
      "Guests can reply until 7 days before the wedding. They'll see the details, and be asked to contact you.",
    confirm: 'Send anyway',
    copied: 'Link copied. Replies have closed, so it only shows the details.',
    shareText:
      "{{guest}}, you're invited to the wedding of {{couple}}! See your invitation here: {{link}}",
  },
  repeat: {
    title: 'Already invited',
    message_one: '1 selected guest has been invited already, or has replied.',
    message_other: '{{count}} selected guests have been invited already, or have replied.',
    all: 'Send to everyone selected',
    onlyNew_one: 'Send only to the new guest',
    onlyNew_other: 'Send only to the {{count}} new guests',
  },
  changed: {
    title: 'Tell your guests?',
    message_one: 'The date, time or place has changed. We can email 1 invited guest.',
    message_other: 'The date, time or place has changed. We can email {{count}} invited guests.',
    shareAgain_one: '1 invited guest has no email. Share their link again to tell them.',
    shareAgain_other:
      '{{count}} invited guests have no email. Share their links again to tell them.',
  },
  report: {
    title: 'Invitations',
    sent_one: '1 invitation sent',
    sent_other: '{{count}} invitations sent',
    skipped_one: '1 skipped: no email address',
    skipped_other: '{{count}} skipped: no email address',
    retry_one: "1 didn't send and is marked “retry”",
    retry_other: "{{count}} didn't send and are marked “retry”",
    skippedAdvice: 'Open a skipped guest to share their link on WhatsApp.',
  },
  retryFailed: 'Retry failed',
  errors: {
    daily_mail_limit:
      'A wedding can send 1,000 emails a day. Send the rest tomorrow, or share their links.',
    link_not_ready: "You're offline. A new guest's link is ready once they have synced.",
  },
} as const;
