import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';
import { useLayout } from '@/shared/lib/use-layout';

import { Icon } from './icon';
import { Text } from './text';

type ListRowProps = {
  title: string;
  /** Stays visible when a long title is truncated. */
  titleSuffix?: string;
  subtitle?: string;
  /** Shown after the subtitle. */
  badge?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Pass it, true or false, on every row of a list that has a detail pane. */
  isSelected?: boolean;
  hasChevron?: boolean;
  hasDivider?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
};

export function ListRow({
  title,
  titleSuffix,
  subtitle,
  badge,
  leading,
  trailing,
  onPress,
  isSelected,
  hasChevron = false,
  hasDivider = true,
  className,
  ...props
}: ListRowProps) {
  const { isWide } = useLayout();
  const rowClasses = mergeClasses(
    'min-h-16 flex-row items-center gap-3 py-2.5',
    hasDivider && 'border-b border-divider',
    // Unselected rows take the highlight's padding too, so that selecting moves nothing.
    isWide && isSelected !== undefined && 'px-3',
    isWide && isSelected && 'rounded-mark border-transparent bg-accent-tint',
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-end gap-1">
          <Text variant="label" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {titleSuffix ? <Text variant="label">{titleSuffix}</Text> : null}
        </View>
        {subtitle ? (
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text className="shrink" variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
            {badge}
          </View>
        ) : null}
      </View>
      {trailing ? <View className="flex-row items-center gap-3">{trailing}</View> : null}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View className={rowClasses} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className={mergeClasses(rowClasses, 'active:opacity-60')}
      {...props}
    >
      {content}
    </Pressable>
  );
}

type DetailRowProps = PropsWithChildren<{
  label: string;
  value?: string;
  hasDivider?: boolean;
  className?: string;
}>;

export function DetailRow({
  label,
  value,
  hasDivider = true,
  className,
  children,
}: DetailRowProps) {
  return (
    <View
      className={mergeClasses(
        'min-h-12 flex-row items-center justify-between gap-4 py-2',
        hasDivider && 'border-b border-divider',
        className,
      )}
    >
      <Text color="muted" className="max-w-[55%] shrink-0">
        {label}
      </Text>
      {children ?? (
        <Text variant="label" className="shrink text-right">
          {value}
        </Text>
      )}
    </View>
  );
}

type LabelWithHintProps = { label: string; hint?: string };

/** The leading text of a row that ends in a control. */
export function LabelWithHint({ label, hint }: LabelWithHintProps) {
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="label">{label}</Text>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
