import { ensureContrast, getContrastColor, getContrastRatio } from './color';
import { palettes } from './tokens';

const TEXT_ON_BACKGROUND = [
  ['ink', 'screen'],
  ['muted', 'screen'],
  ['muted', 'control'],
  ['muted', 'accentTint'],
  ['accent', 'screen'],
  ['accent', 'accentTint'],
  ['onAccent', 'accent'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['onStatus', 'success'],
  ['onStatus', 'warning'],
  ['onStatus', 'danger'],
] as const;

describe.each(Object.entries(palettes))('%s palette', (_scheme, colors) => {
  test.each(TEXT_ON_BACKGROUND)('%s on %s has a contrast of 4.5 or more', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  ['#0e7490', '#ffffff'],
  ['#facc15', '#000000'],
])('the text color on %s is %s', (background, expected) => {
  expect(getContrastColor(background)).toBe(expected);
});

test.each([
  ['#334155', palettes.dark.control],
  ['#000000', palettes.dark.control],
  ['#facc15', palettes.light.control],
])('ensureContrast gives %s a contrast of 3 or more on %s', (color, background) => {
  expect(getContrastRatio(ensureContrast(color, background), background)).toBeGreaterThanOrEqual(3);
});

test('ensureContrast keeps a color that has enough contrast', () => {
  expect(ensureContrast('#0e7490', palettes.light.control)).toBe('#0e7490');
});
