export const BRAND = {
  name: 'Aaiye',
  membership: 'Aaiye Khaas',
  ownEvents: 'Aaiye Presents',
} as const;
