export const reports = {
  title: 'Reports',
  detailTitle: 'Report',
  show: 'Show',
  queues: {
    open: {
      label: 'Open',
      emptyTitle: 'Nothing to look into',
      emptyMessage: 'When someone reports a listing, a review or a conversation, it shows here.',
    },
    closed: {
      label: 'Closed',
      emptyTitle: 'No closed reports',
      emptyMessage: 'Reports that you dismiss or act on are kept here.',
    },
    stopped: {
      label: 'Stopped users',
      emptyTitle: 'Nobody is stopped',
      emptyMessage:
        'Anyone you stop from posting and messaging shows here, so you can let them again.',
    },
  },
  kinds: { review: 'Review', listing: 'Listing', thread: 'Conversation' },
  headings: {
    review: 'Review by {{name}}',
    listing: 'Listing by {{name}}',
    thread: 'Messages from {{name}}',
  },
  statuses: { open: 'Open', dismissed: 'Dismissed', upheld: 'Acted on' },
  reportedBy: 'Reported by {{name}} on {{day}}',
  takenDown: { review: 'Review hidden', listing: 'Listing removed' },
  deleted: { review: 'Review deleted', listing: 'Listing deleted' },
  authorStopped: 'User stopped',
  authorGone: 'Account deleted',
  copy: 'As it was when reported',
  rated: '{{rating}} out of 5',
  noMessages: 'Nothing had been written yet.',
  open: {
    review: "Open the vendor's page",
    listing: 'Open the listing',
    thread: 'Open the conversation',
  },
  decide: 'Decide what to do',
  moreActions: 'More actions',
  actions: {
    dismiss: {
      title: 'Dismiss the report',
      effect: 'The report closes, and nothing else changes.',
      done: 'Report dismissed',
    },
    hideReview: {
      title: 'Hide the review',
      effect: "It leaves the vendor's page and their rating.",
      done: 'The review is hidden',
    },
    showReview: {
      title: 'Show the review again',
      effect: "It returns to the vendor's page and their rating.",
      done: 'The review is showing again',
    },
    removeListing: {
      title: 'Remove the listing',
      effect: "It leaves the marketplace. This can't be undone.",
      question: 'Remove the listing?',
      confirm: 'Remove',
      done: 'The listing is removed',
    },
    stopAuthor: {
      title: 'Stop {{name}}',
      effect:
        "They can't list, review or message until you let them again, and their dresses go back to review. Their planning tools still work.",
      question: 'Stop {{name}}?',
      confirm: 'Stop',
      done: '{{name}} can no longer post or message',
    },
    restoreAuthor: {
      title: 'Let {{name}} post again',
      effect: 'They can list, review and message as before.',
      done: '{{name}} can post and message again',
    },
  },
  gone: {
    title: "We can't find that report",
    message: 'The link may be missing its end.',
    action: 'See all reports',
  },
} as const;
