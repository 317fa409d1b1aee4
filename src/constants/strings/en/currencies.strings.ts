export const currencies = {
  searchPlaceholder: 'Name or code',
  noMatch: 'No currency matches. Try its three-letter code.',
};
