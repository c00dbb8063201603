export const deliveries = {
  title: 'Push deliveries',
  refresh: 'Refresh',
  lastWeek: 'Last 7 days',
  show: 'Show',
  totals: { delivered: 'confirmed', sent: 'to confirm', dropped: 'inbox only' },
  explanation: 'About 15 minutes after a push is sent, Expo confirms that Apple or Google took it.',
  states: {
    queued: 'Waiting',
    sending: 'Sending',
    sent: 'Sent',
    delivered: 'Delivered',
    skipped: 'Skipped',
    dropped: 'Dropped',
  },
  kinds: { chat: 'Chat', rsvp: 'RSVP', dress: 'Dress message', test: 'Test' },
  ios: 'iPhone',
  android: 'Android',
  unnamed: 'Irie Do member',
  triedTwice: 'Tried twice.',
  emptyTitle: 'No pushes here',
  emptyMessage: 'Each push to a phone is listed for 30 days, with how it went.',
  reasons: {
    timeout: 'Expo took too long to answer.',
    unreachable: "Expo couldn't be reached.",
    busy: 'Expo was busy or down.',
    refused: 'The push service refused it.',
    unauthorised: 'Expo refused our access token.',
    interrupted: 'Our server stopped while sending.',
    expired: 'It waited more than a day to be sent.',
    MessageRateExceeded: 'This phone was sent too much at once.',
    MessageTooBig: 'It was too long.',
    DeviceNotRegistered: 'This phone no longer takes our pushes.',
    InvalidCredentials: 'Apple or Google refused our push key.',
    MismatchSenderId: "Our Firebase key doesn't match the app.",
    signed_out: 'This phone was no longer on their account.',
    switched_off: 'They have turned notifications off.',
    kind_switched_off: 'They have turned this kind off.',
    withdrawn: 'The conversation had ended.',
    already_read: 'They had already read it.',
  },
  /** For the reasons that only a change of set-up can mend. */
  remedies: {
    unauthorised:
      "Expo refused our access token this week. Ask your developer to check the server's token.",
    InvalidCredentials:
      'Apple or Google refused our push key this week. Ask your developer to check the keys held by Expo.',
    MismatchSenderId:
      "Android pushes failed this week. Ask your developer to check that Expo's Firebase key and the app are from one project.",
    expired:
      'Pushes waited over a day this week. Ask your developer to check that the minute schedule is running.',
  },
} as const;
