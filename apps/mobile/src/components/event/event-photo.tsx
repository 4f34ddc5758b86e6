import { type EventSummary } from '@aaiye/schemas/event';
import { type PhotoSize } from '@aaiye/schemas/photo';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DrawnCover } from '@/components/ui/drawn-cover';
import { Photo } from '@/components/ui/photo';
import { PHOTO_ASPECT, radii, sizes } from '@/theme';

const COVERS = {
  online: { gradient: 'sea', icon: 'videocam-outline' },
  comedy: { gradient: 'saffron', icon: 'mic-outline' },
  music: { gradient: 'jamun', icon: 'musical-notes-outline' },
  performance: { gradient: 'lacquer', icon: 'sparkles-outline' },
  workshop: { gradient: 'leaf', icon: 'color-palette-outline' },
  other: { gradient: 'rose', icon: 'ticket-outline' },
} as const;

interface Props {
  event: Pick<EventSummary, 'picture' | 'category'>;
  size: PhotoSize;
}

/** An event's picture or, failing that, a cover drawn from its category. */
export function EventPhoto({ event: { picture, category }, size }: Props): ReactNode {
  const { t } = useTranslation();
  const isThumb = size === 'thumb';
  const caption = isThumb ? undefined : t(`event.category.${category}`);
  return (
    <Photo
      picture={picture}
      size={size}
      style={isThumb ? styles.thumb : styles.wide}
      fallback={<DrawnCover {...COVERS[category]} caption={caption} />}
    />
  );
}

const styles = StyleSheet.create({
  thumb: { width: sizes.thumb, height: sizes.thumb, borderRadius: radii.field },
  wide: { width: '100%', aspectRatio: PHOTO_ASPECT },
});
