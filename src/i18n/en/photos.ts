export const photos = {
  counter: '{{number}} / {{total}}',
  enlarge: 'Enlarge photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  counted: '{{label}} · {{number}} of {{max}}',
  add: 'Add',
  cover: 'Cover',
  notSent: 'Not sent',
  tile: {
    stored: 'Photo {{number}}',
    uploading: 'Photo {{number}}, uploading',
    failed: 'Photo {{number}}, not sent',
  },
  makeCover: 'Make it the cover',
  earlier: 'Move earlier',
  later: 'Move later',
  remove: 'Remove photo',
  retry: 'Retry upload',
  openSettings: 'Open Settings',
  errors: {
    photos_denied:
      "Irie Do isn't allowed to see your photos. Allow it in Settings, then come back. Only the ones you choose are uploaded.",
    photo_unreadable:
      "A file you chose isn't a picture that we can open. Choose a JPEG, PNG or WebP.",
    photos_too_many: "There's room for {{value}}, so the rest were left out.",
    photo_store_full:
      'You can keep up to {{value}} dress photos. Delete an old listing to make room.',
    photo_required: 'Add at least one photo.',
    photos_uploading: 'Wait for the photos to finish uploading.',
    photos_failed: "A photo wasn't sent. Retry the upload, or remove it.",
  },
} as const;
