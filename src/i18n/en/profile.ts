export const profile = {
  visitor: {
    title: 'Make it yours',
    message: 'Sign in to plan your wedding, save vendors and chat with our assistant.',
  },
  staff: 'Staff',
  wedding: 'Your wedding',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  account: 'Account',
  shopping: 'Buying and selling',
  orders: 'Orders',
  listings: 'My listings',
  name: {
    title: 'Display name',
    hint: 'Shown with your messages, reviews and listings. Nobody sees your email there.',
  },
  password: {
    title: 'Change password',
    message: 'Choose the password to use from now on. You can still sign in with an emailed code.',
    changed: 'Password changed',
  },
  links: {
    title: 'Reset all links',
    hint: 'If an invitation has reached the wrong people',
    question: 'Reset all invitation links?',
    message:
      'Every link sent so far stops working, so each guest will need their new one. Answers already given are kept.',
    confirm: 'Reset links',
    done: 'The old links no longer work',
    sendAgain_one: '1 invited guest has an email address. Send them their new link?',
    sendAgain_other: '{{count}} invited guests have an email address. Send them their new links?',
  },
  sync: {
    upToDate: 'Everything is synced',
    nothingWaiting: 'Nothing is waiting',
    failed: "The last sync didn't finish",
    changes_one: '1 change waiting',
    changes_other: '{{count}} changes waiting',
    messages_one: '1 message unsent',
    messages_other: '{{count}} messages unsent',
    offline: "Your work is kept on this device, and syncs when you're back online.",
    now: 'Sync now',
    syncing: 'Syncing…',
    done: 'Synced just now',
  },
  deletion: {
    title: 'Delete account',
    message: "This deletes your account from every device, straight away. It can't be undone.",
    goes: 'What goes',
    plans: {
      title: 'Your wedding',
      caption: 'Checklist, guests, budget and wishlist. Invitation links stop working.',
    },
    words: {
      title: 'Chats, reviews and notifications',
      caption: 'Your conversations end for the other person too.',
    },
    dresses: {
      title: 'Dress listings and their photos',
      caption: 'Any that are for sale come off the marketplace.',
    },
    stays: 'What stays',
    orders: {
      title: 'Orders, payments and reports',
      caption:
        'No longer linked to you. A paid order is still delivered, and its address is erased once it ships or is cancelled.',
    },
    exportFirst: 'Export my guest list first',
    action: 'Delete my account',
    question: 'Delete your account for good?',
    warning: "We can't bring back {{email}}'s account or anything in it.",
    confirm: 'Delete for good',
    keep: 'Keep my account',
  },
  signOut: 'Sign out',
  signingOut: 'Sending your last changes…',
  unsentTitle_one: "1 change hasn't been sent",
  unsentTitle_other: "{{count}} changes haven't been sent",
  unsentMessage:
    "Signing out now loses anything unsent. Stay signed in and it will go when you're back online.",
  discardAndSignOut: 'Discard and sign out',
  staySignedIn: 'Stay signed in',
  version: 'Irie Do {{version}}',
  errors: {
    reauthentication_needed:
      'For your safety, sign out and in again before changing your password.',
  },
} as const;
