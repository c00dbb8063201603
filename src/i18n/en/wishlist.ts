export const wishlist = {
  add: 'Find vendors to save',
  save: 'Save {{name}}',
  remove: 'Remove {{name}} from wishlist',
  removed: '{{name}} removed',
  none: {
    title: 'Keep your favourites here',
    message: "Tap the heart on any vendor. You'll find them here, even offline.",
  },
} as const;
