export const notifications = {
  title: 'Notifications',
  banner: 'New notification',
  kinds: {
    chat: 'Chat replies',
    rsvp: 'RSVPs',
    dress: 'Dress messages',
    task: 'Task reminders',
    order: 'Orders and listings',
    quiet: 'Delivered quietly',
  },
  actions: {
    done: 'Mark done',
    tomorrow: 'Tomorrow',
    reply: 'Reply',
    replyHint: 'Message',
    send: 'Send',
  },
  reminder: {
    title_one: 'Due today',
    title_other: '{{count}} tasks due today',
    more: 'and {{count}} more',
    done: 'Done: {{title}}',
    tomorrow: 'Moved to tomorrow: {{title}}',
  },
  ask: {
    title: 'Know the moment they say yes',
    askable: {
      message: 'Replies, messages and a 9:00 nudge when a task is due. Choose which in Profile.',
      action: 'Turn on notifications',
    },
    blocked: {
      message: 'This phone is blocking notifications from Irie Do. You can allow them in Settings.',
      action: 'Open Settings',
    },
    examples: {
      rsvp: { title: 'Aunt Pearl is attending', body: 'Party of 2' },
      chat: { title: 'Your wedding assistant', body: 'I found a garden venue for you' },
      task: { title: 'Due today', body: 'Book your marriage officer' },
      dress: { title: 'About your dress', body: 'Is it still available?' },
    },
  },
  permission: {
    askable: { title: 'Turn on notifications', caption: "This phone isn't getting them yet" },
    blocked: { title: 'Blocked on this phone', caption: 'Open Settings to allow notifications' },
  },
  inbox: {
    show: 'Show',
    filters: { all: 'All', rsvps: 'RSVPs', messages: 'Messages', tasks: 'Tasks' },
    unread: 'Unread',
    age: { now: 'Now', minutes: '{{minutes}}m', hours: '{{hours}}h' },
    markAllRead: 'Mark all read',
    empty: {
      all: {
        title: 'All quiet for now',
        message:
          "Invite your guests or ask our assistant. Replies and the day's tasks gather here.",
      },
      rsvps: {
        title: 'No RSVPs yet',
        message: 'Send invitations from your guest list, and each answer will show here.',
      },
      messages: {
        title: 'No messages yet',
        message: 'Ask our assistant or a dress seller something, and the reply will show here.',
      },
      tasks: {
        title: 'Nothing due today',
        message: 'Give a task a date in your checklist, and it will show here on the day.',
      },
    },
  },
  settings: {
    title: 'Notification settings',
    summary: 'What you hear about, and when',
    allOn: 'On all your phones',
    allOff: 'Off. The bell still lists everything.',
    kinds: 'Tell me about',
    next: 'Next: {{day}}, {{time}}',
    privacy: 'Privacy and quiet',
    showText: 'Show message text',
    showTextWhere: 'On the lock screen and banners',
    trouble: 'Not getting them?',
  },
  quiet: {
    title: 'Quiet hours',
    message:
      "Notifications still arrive on time, without a sound. The hours follow each phone's clock.",
    switch: 'Keep quiet every day',
    off: 'Off',
    span: '{{from}} to {{until}}, no sound',
    quiet_from: 'From',
    quiet_until: 'Until',
  },
  test: {
    title: 'Send a test',
    steps: { permission: 'Permission', token: 'Phone', server: 'Server', expo: 'Delivery' },
    status: {
      idle: 'Checks each step to this phone',
      pending: 'Checking: {{step}}…',
      success: 'Sent. It should arrive in a moment.',
      error: 'Stopped at: {{step}}',
    },
  },
  errors: {
    push_unsupported:
      'Pushes go to the phone app, so send the test from there. Here, the bell keeps you up to date.',
    push_not_permitted: "This phone doesn't allow notifications from Irie Do. Turn them on above.",
    push_not_in_build: "This copy of the app can't receive pushes. Task reminders still work.",
    push_no_token:
      "This phone couldn't sign up with its notification service. Check your connection and try again.",
    push_token_unknown: "We couldn't save this phone's details. Try again.",
    push_switched_off: 'Notifications are switched off for your account.',
    push_refused: "Expo, our delivery service, didn't take the test. Our team can see why.",
    too_many_test_pushes: "That's a lot of tests. Wait a minute and try again.",
  },
} as const;
