import { type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, useColors } from '@/theme';
import { type Tone, TONES } from '@/theme/tones';

import { Icon, type IconName } from './icon';
import { useIsCramped } from './text-growth';

interface Props {
  icon: IconName;
  tone?: Tone;
  small?: boolean;
}

/** An icon in the brand's arched doorway. A small one gives way to large text. */
export function Emblem({ icon, tone = 'action', small }: Props): ReactNode {
  const { ink, wash } = TONES[tone];
  const width = small ? sizes.target : sizes.emblem;
  const colors = useColors();
  if (useIsCramped() && small) return null;
  return (
    <View
      style={{
        width,
        height: width * 1.15,
        paddingTop: width * 0.08,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: small ? radii.tag : radii.field,
        borderTopLeftRadius: width / 2,
        borderTopRightRadius: width / 2,
        backgroundColor: colors[wash],
      }}
    >
      <Icon name={icon} size={small ? 'lg' : 'xl'} color={ink} />
    </View>
  );
}
