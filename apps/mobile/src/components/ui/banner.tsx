import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, space } from '@/theme';

import { Icon } from './icon';
import { ShadedPicture } from './shaded-picture';
import { Column, Row } from './stack';
import { Text } from './text';
import { LimitedText } from './text-growth';
import { Touchable } from './touchable';

interface Props {
  picture: string | null;
  eyebrow: string;
  title: string;
  /** Where it leads. */
  action: string;
  onPress: () => void;
}

/** A wide picture that leads somewhere. */
export function Banner({ picture, eyebrow, title, action, onPress }: Props): ReactNode {
  return (
    <Touchable role="link" onPress={onPress} style={styles.banner}>
      <ShadedPicture picture={picture} size="card" />
      <LimitedText>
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
      </LimitedText>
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
