import { type CoverGradient } from '@aaiye/design-tokens/covers';
import { type PhotoSize } from '@aaiye/schemas/photo';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DrawnCover } from '@/components/ui/drawn-cover';
import { type IconName } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { PHOTO_ASPECT, radii, sizes } from '@/theme';

const COVERS: [cuisines: RegExp, gradient: CoverGradient, icon: IconName][] = [
  [/caf[eé]|coffee|\btea\b|bakery/i, 'cocoa', 'cafe-outline'],
  [/dessert|ice cream|mithai|sweet/i, 'rose', 'ice-cream-outline'],
  [/pizza|italian/i, 'leaf', 'pizza-outline'],
  [/burger|fast food|american|sandwich|roll|street/i, 'saffron', 'fast-food-outline'],
  [/seafood|goan|coastal|bengali|malvani|mangalor|sushi|japanese/i, 'sea', 'fish-outline'],
  [/south indian|kerala|chettinad|andhra|healthy|salad|gujarati/i, 'leaf', 'leaf-outline'],
  [/chinese|asian|thai|tibetan|korean|momo/i, 'lacquer', 'restaurant-outline'],
  [/continental|european|french|finger food|\bbar\b|beverage|juice/i, 'jamun', 'wine-outline'],
  [/biryani|hyderabadi|lucknowi|awadhi/i, 'saffron', 'bonfire-outline'],
  [/north indian|mughlai|kebab|punjabi|bbq|grill/i, 'tandoor', 'flame-outline'],
];

interface Props {
  restaurant: Pick<Restaurant, 'photos' | 'cuisines'>;
  size: PhotoSize;
  index?: number;
  /** A small card has no room for a drawn cover's caption. */
  small?: boolean;
}

/** One of a restaurant's photos or, failing that, a cover drawn from its first cuisine. */
export function RestaurantPhoto({ restaurant, size, index = 0, small }: Props): ReactNode {
  const [cuisine = ''] = restaurant.cuisines;
  const [, gradient = 'tandoor', icon = 'restaurant-outline'] =
    COVERS.find(([cuisines]) => cuisines.test(cuisine)) ?? [];
  const isThumb = size === 'thumb';
  return (
    <Photo
      picture={restaurant.photos[index]}
      size={size}
      style={isThumb ? styles.thumb : styles.wide}
      fallback={
        <DrawnCover
          gradient={gradient}
          icon={icon}
          caption={isThumb || small ? undefined : cuisine}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumb: { width: sizes.thumb, height: sizes.thumb, borderRadius: radii.field },
  wide: { width: '100%', aspectRatio: PHOTO_ASPECT },
});
