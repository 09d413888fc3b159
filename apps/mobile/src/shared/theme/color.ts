import { palettes } from './tokens';

const MIN_GRAPHIC_CONTRAST = 3;
const MIX_WEIGHTS = [0, 0.1, 0.2, 0.3, 0.4, 0.5];

/** Splits a `#rrggbb` color into red, green and blue values from 0 to 255. */
export function getChannels(hexColor: string): [number, number, number] {
  const value = Number.parseInt(hexColor.slice(1), 16);
  return [(value >> 16) & 0xff, (value >> 8) & 0xff, value & 0xff];
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  const [red, green, blue] = getChannels(hexColor);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG contrast ratio of two `#rrggbb` colors, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white, whichever has the higher contrast on `backgroundColor`. */
export function getContrastColor(backgroundColor: string): string {
  const { black, white } = palettes.light;
  const isWhiteClearer =
    getContrastRatio(white, backgroundColor) >= getContrastRatio(black, backgroundColor);
  return isWhiteClearer ? white : black;
}

function mixColors(firstColor: string, secondColor: string, secondWeight: number): string {
  const secondChannels = getChannels(secondColor);
  const hexChannels = getChannels(firstColor).map((channel, index) => {
    const mixed = channel + ((secondChannels[index] ?? 0) - channel) * secondWeight;
    return Math.round(mixed).toString(16).padStart(2, '0');
  });
  return `#${hexChannels.join('')}`;
}

/** Lightens or darkens `color` until a graphic in it has WCAG's contrast on `backgroundColor`. */
export function ensureContrast(color: string, backgroundColor: string): string {
  const targetColor = getContrastColor(backgroundColor);
  const candidates = MIX_WEIGHTS.map((weight) => mixColors(color, targetColor, weight));
  const hasContrast = (candidate: string) =>
    getContrastRatio(candidate, backgroundColor) >= MIN_GRAPHIC_CONTRAST;
  return candidates.find(hasContrast) ?? targetColor;
}
