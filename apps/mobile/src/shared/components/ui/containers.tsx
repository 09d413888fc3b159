import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';

import { Text } from './text';

const CARD_CLASSES = 'rounded-card border border-divider bg-surface p-5';

type CardProps = PropsWithChildren<{
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}>;

export function Card({ onPress, className, ...props }: CardProps) {
  if (!onPress) return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClasses(CARD_CLASSES, 'active:opacity-70', className)}
      {...props}
    />
  );
}

type SectionProps = PropsWithChildren<{ title: string; action?: ReactNode; className?: string }>;

export function Section({ title, action, className, children }: SectionProps) {
  return (
    <View className={className}>
      <View className="mb-1 min-h-8 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="section" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={mergeClasses('h-px bg-divider', className)} />;
}
