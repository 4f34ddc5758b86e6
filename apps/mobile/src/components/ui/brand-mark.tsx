import { Image } from 'expo-image';
import { type ReactNode } from 'react';

import mark from '../../../assets/mark.png';

export function BrandMark({ size }: { size: number }): ReactNode {
  return <Image source={mark} accessibilityLabel="" style={{ width: size, height: size }} />;
}
