/** Offered in the profile editor, so that members with the same interest tend to spell it the same way. */
export const SUGGESTED_INTERESTS = [
  'Street food',
  'Coffee',
  'Tea',
  'Fashion',
  'Skincare',
  'Gadgets',
  'Vinyl',
  'Books',
  'Crafts',
  'Vintage',
  'Photography',
  'Hiking',
];
