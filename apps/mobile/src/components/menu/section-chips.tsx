import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/chip';
import { Rail } from '@/components/ui/rail';
import { space } from '@/theme';

import { useOffsets } from './use-offsets';

interface Props {
  names: string[];
  current: number;
  onChoose: (index: number) => void;
}

/** Keeps the current section's chip in view, with a glimpse of the one before. */
export function SectionChips({ names, current, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const rail = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const { offsets, measure } = useOffsets(names);
  const x = Math.max(0, (offsets[current] ?? 0) - space.xxl);
  useEffect(() => {
    rail.current?.scrollTo({ x, animated });
  }, [x, animated]);

  return (
    <Rail ref={rail} role="radiogroup" aria-label={t('menu.sections')}>
      {names.map((name, at) => (
        <View
          key={name}
          onLayout={({ nativeEvent }) => measure(name, nativeEvent.layout.width + space.sm)}
        >
          <Chip look="night" label={name} selected={at === current} onPress={() => onChoose(at)} />
        </View>
      ))}
    </Rail>
  );
}
