import { type ColorName, darkColors, lightColors } from '@aaiye/design-tokens/colors';
import { radii } from '@aaiye/design-tokens/metrics';

/** Gives the style sheet the phone app's colours and radii, as variables. */
export function applyTokens({ style }: HTMLElement): void {
  for (const [name, light] of Object.entries(lightColors)) {
    style.setProperty(`--${name}`, `light-dark(${light}, ${darkColors[name as ColorName]})`);
  }
  for (const [name, radius] of Object.entries(radii)) style.setProperty(`--${name}`, `${radius}px`);
}
