import { type ColorName, darkScheme, lightScheme } from '@aaiye/design-tokens/colors';
import { radii } from '@aaiye/design-tokens/metrics';

/** Gives the style sheet the phone app's colours and radii, as variables. */
export function applyTokens({ style }: HTMLElement): void {
  for (const [name, light] of Object.entries(lightScheme)) {
    style.setProperty(`--${name}`, `light-dark(${light}, ${darkScheme[name as ColorName]})`);
  }
  for (const [name, radius] of Object.entries(radii)) style.setProperty(`--${name}`, `${radius}px`);
}
