import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';
import { useLayout } from '@/shared/lib/use-layout';
import { type ColorName, useColors } from '@/shared/theme';

import { Icon } from './icon';
import { Text } from './text';

const VARIANT_STYLES = {
  primary: { background: 'bg-accent', color: 'onAccent' },
  tonal: { background: 'bg-accent-tint', color: 'accent' },
  neutral: { background: 'bg-control', color: 'ink' },
  ghost: { background: 'bg-transparent', color: 'accent' },
  success: { background: 'bg-success', color: 'onStatus' },
  danger: { background: 'bg-danger', color: 'onStatus' },
  dangerTonal: { background: 'bg-danger-tint', color: 'danger' },
  overlay: { background: 'bg-white/15', color: 'white' },
  onStatus: { background: 'bg-on-status/15', color: 'onStatus' },
} satisfies Record<string, { background: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANT_STYLES;

type BaseButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
  testID?: string;
};

function Spinner({ color }: { color: ColorName }) {
  return <ActivityIndicator aria-hidden color={useColors()[color]} />;
}

export type ButtonProps = BaseButtonProps & {
  icon?: LucideIcon;
  size?: 'medium' | 'large';
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  className,
  testID,
}: ButtonProps) {
  const { background, color } = VARIANT_STYLES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        size === 'large' ? 'min-h-14 px-6' : 'min-h-12 px-5',
        variant === 'ghost' && 'px-3',
        background,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'section' : 'label'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = BaseButtonProps & { icon: LucideIcon };

/** `label` is the accessible name and is not displayed. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isBusy = false,
  isDisabled = false,
  className,
  testID,
}: IconButtonProps) {
  const { background, color } = VARIANT_STYLES[variant];
  const iconColor = variant === 'ghost' ? 'muted' : color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
        background,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? <Spinner color={iconColor} /> : <Icon icon={icon} color={iconColor} />}
    </Pressable>
  );
}

/** A labelled button on tablets and an icon button on phones, where the header is narrow. */
export function HeaderAction({ variant = 'primary', ...props }: IconButtonProps) {
  const { isTablet } = useLayout();
  return isTablet ? (
    <Button variant={variant} {...props} />
  ) : (
    <IconButton variant={variant} {...props} />
  );
}
