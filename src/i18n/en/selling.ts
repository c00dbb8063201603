export const selling = {
  title: 'Sell dress',
  editTitle: 'Edit listing',
  listingTitle: 'Your listing',
  add: 'New listing',
  mine: 'My listings',
  payFee: 'Pay {{amount}} listing fee',
  checkFee: 'See the listing fee',
  sendForReview: 'Send for review',
  descriptionHint: 'Mention any alterations or marks, and the height it was hemmed for.',
  terms: {
    paid: 'You pay once. Our team checks your listing, and it then stays up until the dress is sold.',
    free: 'Listing is free. Our team checks it, and it then stays up until the dress is sold.',
    live: 'A new price shows at once. Any other change hides the listing until our team has checked it, at no charge.',
  },
  saved: 'Listing saved',
  sent: 'Sent for review',
  reason: 'Our team said: {{reason}}',
  statuses: {
    awaitingFee: {
      label: 'Fee not paid',
      title: 'One step to go',
      message: "Your listing is saved, but it isn't public. Pay the fee to send it for review.",
    },
    pendingReview: {
      label: 'In review',
      title: 'Your dress is in review',
      message:
        "Our team checks each listing before it goes public. We'll let you know once that's done.",
    },
    live: {
      label: 'Live',
      title: 'Your dress is on sale',
      message: 'Buyers can see it and message you. It stays up until you mark it sold.',
    },
    sold: {
      label: 'Sold',
      title: 'Your dress is sold',
      message: 'It has left the marketplace. Your chats with buyers are still in Messages.',
    },
    rejected: {
      label: 'Not approved',
      title: 'Your listing needs a change',
      message: "Edit it and send it again. There's nothing more to pay.",
    },
    removed: {
      label: 'Removed',
      title: 'Your listing was removed',
      message: 'Our team took it down. Message the assistant if you think that was a mistake.',
    },
  },
  sold: {
    action: 'Mark sold',
    title: 'Mark “{{title}}” as sold?',
    message:
      'It leaves the marketplace for good. To sell it after all, you would need a new listing.',
    confirm: "Yes, it's sold",
    done: 'Marked as sold',
  },
  delete: {
    title: 'Delete “{{title}}”?',
    message: "The listing and its photos go for good. A fee that you've paid isn't refunded.",
    confirm: 'Delete listing',
    done: 'Listing deleted',
  },
  none: {
    title: 'Give your dress another big day',
    message: 'List it with a few photos, and brides across the island can message you.',
  },
  gone: {
    title: "This listing isn't here",
    message: 'It has been deleted, or belongs to another account.',
  },
  moderation: {
    title: 'Listings to review',
    one: 'Review listing',
    waitingSince: 'Waiting since {{day}}',
    thumbnails: 'Photos as lists show them',
    earlierReason: 'Rejected before: {{reason}}',
    seeChanges: 'Review the new version',
    backToQueue: 'Back to the queue',
    approve: 'Approve',
    approved: 'Listing approved',
    reject: 'Reject',
    rejectTitle: 'Reject this listing',
    reason: 'Reason',
    reasonHint: 'The seller sees this, and can send the listing again for free.',
    confirmReject: 'Reject listing',
    rejected: 'Listing rejected',
    none: {
      title: 'Nothing to review',
      message: 'New and edited listings wait here until you approve or reject them.',
    },
  },
  errors: {
    listing_title_required: 'Give your listing a title.',
    dress_size_required: 'Enter a size.',
    condition_required: 'Choose a condition.',
    dress_price_range: 'Enter a price from J$1,000 to J$2,000,000.',
    photo_missing: 'One of the photos is no longer stored. Remove it and add it again.',
    too_many_listings:
      'You can have {{value}} listings at a time. Mark one sold, or delete one, first.',
    too_many_listings_today: "That's a lot of listings for one day. Please try again tomorrow.",
    listing_closed: "This listing has been sold or removed, so it can't be changed.",
    listing_not_on_sale: "This listing isn't on sale, so it can't be marked sold.",
    listing_unchanged: 'Make the change that our team asked for, then send it again.',
    listing_changed:
      'The seller has changed this listing since you opened it. Please check it again.',
    seller_stopped:
      'This seller has been stopped. Reject the listing, or first let them post again under Reports.',
    listing_not_in_review: "This listing isn't waiting for review any more.",
    rejection_reason_required: 'Tell the seller what to change.',
  },
} as const;
