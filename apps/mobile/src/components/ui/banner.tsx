import { coverGradients } from '@aaiye/design-tokens/covers';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, space, useColors } from '@/theme';

import { Icon } from './icon';
import { Photo } from './photo';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const LEFT_TO_RIGHT = {
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
  style: StyleSheet.absoluteFill,
};

interface Props {
  picture: string | null;
  eyebrow: string;
  title: string;
  /** Where it leads. */
  action: string;
  onPress: () => void;
}

/** A wide picture that leads somewhere. Its left is shaded, so the words read on any picture. */
export function Banner({ picture, eyebrow, title, action, onPress }: Props): ReactNode {
  const { night } = useColors();
  return (
    <Touchable role="link" onPress={onPress} style={styles.banner}>
      <Photo
        picture={picture}
        size="card"
        style={StyleSheet.absoluteFill}
        fallback={
          <LinearGradient colors={coverGradients.tandoor} style={StyleSheet.absoluteFill} />
        }
      />
      <LinearGradient
        colors={[`${night}D9`, `${night}A6`, `${night}00`]}
        locations={[0, 0.5, 0.75]}
        {...LEFT_TO_RIGHT}
      />
      <Column gap="xs" style={styles.words}>
        <Text type="eyebrow" color="goldOnNight">
          {eyebrow}
        </Text>
        <Text type="heading" color="onNight">
          {title}
        </Text>
        <Row gap="xs">
          <Text type="smallStrong" color="onNight">
            {action}
          </Text>
          <Icon name="arrow-forward" size="sm" color="onNight" />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.emblem * 1.5,
    justifyContent: 'center',
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  words: { width: '60%' },
});
