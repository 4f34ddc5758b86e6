import { type PhotoSize, photoUrl } from '@aaiye/schemas/photo';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '@/services';
import { motion, useColors } from '@/theme';

import { useIsCramped } from './text-growth';

interface Props {
  picture: string | null | undefined;
  size: PhotoSize;
  /** Drawn when there is no picture, or it won't load. */
  fallback: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Where each picture last loaded from. A cover shows that copy while its own is on the way. */
const loadedUrls = new Map<string, string>();

export function Photo({ picture, size, fallback, style }: Props): ReactNode {
  const { serverUrl } = useServices();
  const colors = useColors();
  // Lists recycle rows, so a failure is remembered by picture.
  const [failedPicture, setFailedPicture] = useState<string>();
  if (useIsCramped() && size === 'thumb') return null;

  return (
    <View aria-hidden style={[{ overflow: 'hidden', backgroundColor: colors.well }, style]}>
      {picture && picture !== failedPicture ? (
        <Image
          source={photoUrl(serverUrl, picture, size)}
          placeholder={size === 'full' ? loadedUrls.get(picture) : undefined}
          placeholderContentFit="cover"
          recyclingKey={picture}
          accessibilityLabel=""
          transition={motion.fadeMs}
          onLoad={() => loadedUrls.set(picture, photoUrl(serverUrl, picture, size))}
          onError={() => setFailedPicture(picture)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}
