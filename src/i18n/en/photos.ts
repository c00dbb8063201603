export const photos = {
  counter: '{{number}} / {{total}}',
  enlarge: 'Enlarge photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
} as const;
