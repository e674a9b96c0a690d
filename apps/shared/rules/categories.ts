export const CATEGORIES = [
  'food',
  'furniture',
  'electronics',
  'clothing',
  'books',
  'toys',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];
