import { createContext, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

export const FULL_GROWTH = 2;
const LIMITED_GROWTH = 1.25;
const CRAMPED_WIDTH = 220;

/** How many times larger the phone's text size may make the text within. */
export const TextGrowth = createContext(FULL_GROWTH);

/** For a bar that never scrolls away, or a card held up for staff, which must fit the screen. */
export function LimitedText({ children }: { children: ReactNode }): ReactNode {
  return <TextGrowth value={LIMITED_GROWTH}>{children}</TextGrowth>;
}

/** How many times larger body text is here than it was designed. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(TextGrowth));
}

/** Whether text is so large for this phone that decoration should give way to it. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < CRAMPED_WIDTH;
}
