import { coverGradients } from '@aaiye/design-tokens/covers';
import { LinearGradient } from 'expo-linear-gradient';
import { type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/theme';

import { Photo } from './photo';

type Props = Pick<ComponentProps<typeof Photo>, 'picture' | 'size'>;

/** Fills its parent with a picture whose left is shaded, so that words read on any picture. */
export function ShadedPicture(photo: Props): ReactNode {
  const { night } = useColors();
  return (
    <>
      <Photo
        {...photo}
        style={StyleSheet.absoluteFill}
        fallback={
          <LinearGradient colors={coverGradients.tandoor} style={StyleSheet.absoluteFill} />
        }
      />
      <LinearGradient
        colors={[`${night}D9`, `${night}A6`, `${night}00`]}
        locations={[0, 0.5, 0.75]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
