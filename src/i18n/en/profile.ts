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
  signOut: 'Sign out',
  signingOut: 'Sending your last changes…',
  unsentTitle_one: "1 change hasn't been sent",
  unsentTitle_other: "{{count}} changes haven't been sent",
  unsentMessage:
    "Signing out now loses anything unsent. Stay signed in and it will go when you're back online.",
  discardAndSignOut: 'Discard and sign out',
  staySignedIn: 'Stay signed in',
  version: 'Irie Do {{version}}',
} as const;
