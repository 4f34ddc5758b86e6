export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type SpaceName = keyof typeof space;

export const radii = { tag: 8, field: 16, card: 22, sheet: 28, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 52,
  tabBar: 62,
  thumb: 72,
  emblem: 88,
  /** The width of a small card in a strip. */
  tile: 200,
  /** With its quiet margin, it fits a ticket on the narrowest phone. */
  qrCode: 188,
} as const;

export const iconSizes = { sm: 14, md: 20, lg: 24, xl: 40, sign: 88 } as const;

export const PHOTO_ASPECT = 4 / 3;

export const shadows = {
  card: '0 4px 18px rgba(58, 32, 16, 0.07)',
  floating: '0 8px 28px rgba(22, 14, 10, 0.22)',
} as const;
