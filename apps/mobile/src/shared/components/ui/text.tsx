import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
  useColors,
} from '@/shared/theme';

export const MAX_FONT_SCALE = 1.5;
/** Large type grows less, as it does on both platforms, so that a long word still fits its line. */
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  figure: 1.15,
  title: 1.2,
};

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Gives all digits the same width, for times and amounts. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'ink',
  weight,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
