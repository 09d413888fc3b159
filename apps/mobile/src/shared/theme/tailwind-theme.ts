// tailwind.config.js loads this module in Node: use relative imports and no React Native.
import { getChannels } from './color';
import { type Colors, palettes, radii } from './tokens';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns the CSS variables that `tailwindColors` refers to. */
export function getColorVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [
      `--${toKebabCase(name)}`,
      getChannels(color).join(' '),
    ]),
  );
}

export const tailwindColors = {
  transparent: 'transparent',
  ...Object.fromEntries(
    Object.keys(palettes.light)
      .map(toKebabCase)
      .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
  ),
};

export const tailwindRadii = Object.fromEntries(
  Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
);
