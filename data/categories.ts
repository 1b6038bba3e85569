/** `icon` is an Ionicons name. `estimatedWeightGrams` is a typical packed unit, for listings that give no weight. */
export const CATEGORIES = {
  electronics: { label: 'Electronics', icon: 'headset-outline', estimatedWeightGrams: 800 },
  fashion: { label: 'Fashion', icon: 'shirt-outline', estimatedWeightGrams: 700 },
  accessories: { label: 'Accessories', icon: 'bag-handle-outline', estimatedWeightGrams: 500 },
  beauty: { label: 'Beauty', icon: 'sparkles-outline', estimatedWeightGrams: 300 },
  food: { label: 'Food', icon: 'cafe-outline', estimatedWeightGrams: 500 },
  health: { label: 'Health', icon: 'leaf-outline', estimatedWeightGrams: 300 },
  toys: { label: 'Toys', icon: 'game-controller-outline', estimatedWeightGrams: 900 },
  books: { label: 'Books', icon: 'book-outline', estimatedWeightGrams: 500 },
  music: { label: 'Music', icon: 'disc-outline', estimatedWeightGrams: 400 },
  home: { label: 'Home', icon: 'home-outline', estimatedWeightGrams: 1200 },
  sports: { label: 'Sports', icon: 'tennisball-outline', estimatedWeightGrams: 1000 },
  baby: { label: 'Kids', icon: 'happy-outline', estimatedWeightGrams: 600 },
  collectibles: { label: 'Collectibles', icon: 'color-palette-outline', estimatedWeightGrams: 600 },
  pets: { label: 'Pet care', icon: 'paw-outline', estimatedWeightGrams: 800 },
  other: { label: 'Other', icon: 'gift-outline', estimatedWeightGrams: 1000 },
} as const;

export type CategoryId = keyof typeof CATEGORIES;

export const CATEGORY_IDS = Object.keys(CATEGORIES) as CategoryId[];

/** Categories that are refused by name. `stem` identifies each in any spelling, such as "Live_Animals". */
export const PROHIBITED_CATEGORIES = {
  weapons: { label: 'weapons', stem: 'weapon' },
  drugs: { label: 'drugs', stem: 'drug' },
  'live animals': { label: 'live animals', stem: 'animal' },
  counterfeit: { label: 'counterfeit goods', stem: 'counterfeit' },
} as const;
