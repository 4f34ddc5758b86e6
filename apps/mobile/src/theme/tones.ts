import { type ColorName } from '@aaiye/design-tokens/colors';

/** A meaning, as a text colour and the wash that goes behind it. */
export const TONES = {
  neutral: { ink: 'inkSoft', wash: 'well' },
  action: { ink: 'action', wash: 'actionWash' },
  good: { ink: 'good', wash: 'goodWash' },
  caution: { ink: 'caution', wash: 'cautionWash' },
  bad: { ink: 'bad', wash: 'badWash' },
  gold: { ink: 'gold', wash: 'goldWash' },
} as const satisfies Record<string, { ink: ColorName; wash: ColorName }>;
export type Tone = keyof typeof TONES;
