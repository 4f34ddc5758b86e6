export const DIETS = [
  { key: 'pureVeg', icon: 'leaf-outline' },
  { key: 'jain', icon: 'flower-outline' },
  { key: 'halal', icon: 'moon-outline' },
] as const;
