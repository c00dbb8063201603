export const privacy = {
  title: 'Privacy and help',
  group: 'About',
  heading: 'Your plans are yours',
  summary: 'Irie Do shows no adverts, and has no analytics or tracking.',
  topics: {
    plan: {
      title: 'Your plan',
      text: 'We store your email address, wedding details, tasks, guests, budget and wishlist. A copy stays on this device until you sign out. No other account can open them.',
    },
    guests: {
      title: 'Your guests',
      text: 'We email a guest only when you invite them, and a reply to that email goes to your address. Their link shows your wedding details and their own answer, and nothing about other guests.',
    },
    chats: {
      title: 'Your messages',
      text: 'Our staff read your chat with the assistant, beside your names, date, parish and budget. They can read a chat about a dress only if one of you reports it.',
    },
    published: {
      title: 'What others see',
      text: 'Your reviews and live dress listings are public, with your display name and never your email address. We remove the location from a photo before it leaves your phone.',
    },
    payments: {
      title: 'Paying',
      text: "You type your card on the card processor's page, so we never see it. Staff see your order and its delivery address.",
    },
    services: {
      title: 'Who handles it for us',
      text: 'Supabase hosts our data, and our mail provider sends email. Notifications pass through Expo, then Apple or Google; for them we keep a token and time zone for each phone.',
    },
    deletion: {
      title: 'Deleting your account',
      text: 'You can do this in Profile. It removes your plan, chats, reviews and photos, and takes down your listings. We keep orders and payments without your account, an address until its order is shipped or cancelled, and a copy of anything that was reported, with its photos.',
    },
  },
  contact: 'Contact us',
  contactByChat: 'Write to the wedding assistant',
} as const;
