import { darkScheme, lightScheme } from '@aaiye/design-tokens/colors';
import { radii, shadows, sizes, space } from '@aaiye/design-tokens/metrics';
import { fonts, typeScale } from '@aaiye/design-tokens/type';

function variables<Value>(
  group: string,
  tokens: Record<string, Value>,
  toCss: (value: Value) => string = String,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${group}-${name}: ${toCss(value)};`)
    .join('\n');
}

const pixels = (length: number): string => `${length}px`;

function font(style: { fontFamily: string; fontSize: number; lineHeight?: number }): string {
  const { fontFamily, fontSize, lineHeight = fontSize } = style;
  return `${fontSize}px/${lineHeight}px ${fontFamily}, sans-serif`;
}

const fontFaces = Object.values(fonts).map(
  (family) => `@font-face { font-family: ${family}; src: url(${family}.ttf); }`,
);

/** The design tokens as CSS variables: `--color-ink`, `--space-lg`, `--type-body`. */
export const THEME_CSS = `
${fontFaces.join('\n')}
:root {
  color-scheme: light dark;
  ${variables('color', lightScheme)}
  ${variables('space', space, pixels)}
  ${variables('radius', radii, pixels)}
  ${variables('size', sizes, pixels)}
  ${variables('shadow', shadows)}
  ${variables('type', typeScale, font)}
}
@media (prefers-color-scheme: dark) {
  :root { ${variables('color', darkScheme)} }
}`;
