import { type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { sizes } from '@/theme';

import { Rail } from './rail';

interface Props {
  /** What is chosen, for a screen reader. */
  label: string;
  choices: string[];
  value: string;
  children: (choice: string) => ReactNode;
}

/** A row of choices that keeps the chosen one in view. */
export function ChoiceRail({ label, choices, value, children }: Props): ReactNode {
  const rail = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());

  const reveal = (x: number = 0): void =>
    rail.current?.scrollTo({ x: Math.max(0, x - 3 * sizes.target) });
  useEffect(() => {
    reveal(offsets.current.get(value));
  }, [value]);

  return (
    <Rail ref={rail} role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <View
          key={choice}
          onLayout={({ nativeEvent: { layout } }) => {
            offsets.current.set(choice, layout.x);
            if (choice === value) reveal(layout.x);
          }}
        >
          {children(choice)}
        </View>
      ))}
    </Rail>
  );
}
