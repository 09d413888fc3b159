import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getContrastColor, useColors } from '@/shared/theme';

import { IconTile } from './icon';
import { Text } from './text';

type PartnerMarkProps = {
  partner: { code: string; colour: string } | null | undefined;
  size?: number;
};

export function PartnerMark({ partner, size = 40 }: PartnerMarkProps) {
  if (!partner) return <IconTile icon={CircleQuestionMark} tone="neutral" size={size} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.35,
        backgroundColor: partner.colour,
      }}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{
          color: getContrastColor(partner.colour),
          fontSize: Math.round(size * (partner.code.length > 2 ? 0.3 : 0.34)),
          lineHeight: Math.round(size / 2),
        }}
      >
        {partner.code}
      </Text>
    </View>
  );
}

/** Returns the first letters of the first and last words. */
function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-control"
      style={{ width: size, height: size }}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.35), lineHeight: Math.round(size / 2) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

export function Logo({ size = 40 }: { size?: number }) {
  const { brand, white } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={13} fill={brand} />
        <Path
          d="M12 30V18.5a8 8 0 0 1 16 0V30"
          fill="none"
          stroke={white}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
        <Circle cx={20} cy={22} r={2.7} fill={white} />
      </Svg>
    </View>
  );
}
