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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
