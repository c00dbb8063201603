export const editor = {
  errors: {
    website_invalid: 'Enter a web address like example.com.',
    instagram_invalid: 'Enter a handle like @pimento.hill, or the link to the profile.',
    price_range_reversed: "The highest price can't be below the lowest.",
  },
} as const;
