import { fonts } from '@aaiye/design-tokens/type';
import createIconSet from '@expo/vector-icons/createIconSet';
// Each weight comes from its own path, because a package's index would ship them all.
import { Comfortaa_700Bold } from '@expo-google-fonts/comfortaa/700Bold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';

import iconNames from '../../assets/icons.json';
import iconFont from '../../assets/icons.ttf';

/** Cut down by `npm run icons` to those that the app names. */
export const Ionicons = createIconSet(iconNames, 'ionicons', iconFont);

export const FONT_FILES = {
  [fonts.rounded]: Comfortaa_700Bold,
  [fonts.plain]: Figtree_400Regular,
  [fonts.strong]: Figtree_600SemiBold,
  ...Ionicons.font,
};
