/** The three font files that ship. Figtree has the ₹ sign. */
export const fonts = {
  rounded: 'Comfortaa_700Bold',
  plain: 'Figtree_400Regular',
  strong: 'Figtree_600SemiBold',
} as const;

export const typeScale = {
  /** Read at arm's length. */
  sign: { fontFamily: fonts.rounded, fontSize: 46, lineHeight: 56, letterSpacing: -1.4 },
  hero: { fontFamily: fonts.rounded, fontSize: 34, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: fonts.rounded, fontSize: 25, lineHeight: 33, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.rounded, fontSize: 19, lineHeight: 26, letterSpacing: -0.4 },
  /** Buttons and prices. */
  rounded: { fontFamily: fonts.rounded, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  lead: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.plain, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: fonts.plain, fontSize: 16 },
  small: { fontFamily: fonts.plain, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 15 },
  eyebrow: {
    fontFamily: fonts.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;
export type TypeName = keyof typeof typeScale;
