export const payments = {
  title: 'Payment',
  pay: 'Pay {{amount}}',
  resume: 'Continue to the card page',
  checkAgain: 'Check again',
  anotherCard: 'Try another card',
  startAgain: 'Start again',
  leave: { order: 'Back to cart', listing: 'Pay later' },
  stages: {
    away: { title: 'Opening the card page', message: "You'll come back here once you've paid." },
    checking: { title: 'Checking your payment', message: 'This takes just a moment.' },
    unknown: {
      title: "We can't check your payment yet",
      message: "If you paid, it still counts, so don't pay again. We'll keep trying.",
    },
    missing: {
      title: 'Nothing to pay for here',
      message:
        'It has been deleted, or belongs to another account. A payment for something deleted goes back to the card.',
    },
    unpaid: {
      title: "You haven't paid yet",
      message: 'Nothing has been charged. Carry on when you are ready.',
    },
    pending: {
      title: 'Waiting for your bank',
      message:
        "There's no need to pay again. You can leave this screen, and we'll finish up once the bank answers.",
    },
    declined: {
      title: 'Your card was declined',
      message: "Nothing was charged, and we've kept everything you entered.",
    },
    abandoned: {
      title: "The payment wasn't finished",
      message: "It was cancelled or ran out of time. We've kept everything you entered.",
    },
    refunded: {
      title: "We're refunding your payment",
      message:
        'By the time your bank approved it, what you were paying for had changed or sold out. The full amount goes back to your card.',
    },
  },
  errors: {
    payments_not_set_up:
      'Card payments are not set up yet, so nothing was charged. Please try another day.',
    processor_unavailable: "We can't reach the card service just now. Try again in a moment.",
    reservation_lapsed: 'We hold items for 30 minutes, and that time has passed.',
    too_many_sell_outs:
      'One order can take the last of up to 4 products. Please buy the others in a second order.',
    too_many_checkouts: "That's a lot of tries for one day. Please try again tomorrow.",
    listing_not_found: "We can't find that listing.",
    return_url_refused: "Card payments aren't set up for this copy of the app.",
    fee_changed: 'The listing fee is now {{value}}. Nothing was charged.',
  },
} as const;
