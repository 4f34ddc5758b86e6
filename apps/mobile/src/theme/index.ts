import { type Colors, darkScheme, lightScheme } from '@aaiye/design-tokens/colors';
import { StyleSheet, useColorScheme } from 'react-native';

export type { ColorName } from '@aaiye/design-tokens/colors';
export * from '@aaiye/design-tokens/metrics';
export { motion } from '@aaiye/design-tokens/motion';
export { type TypeName, typeScale } from '@aaiye/design-tokens/type';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkScheme : lightScheme;
}

/** Builds a style sheet once for each theme, and gives a hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create(build(lightScheme));
  const dark = StyleSheet.create(build(darkScheme));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
