import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';
import { useVoiceOverAnnouncement } from '@/shared/lib/use-voice-over-announcement';

import { Text } from './text';

export type FieldFrameProps = { label: string; hint?: string; error?: string; className?: string };

export function getInputClasses({ error, isFocused }: { error?: string; isFocused?: boolean }) {
  return mergeClasses(
    'min-h-[52px] flex-row items-center rounded-input border border-divider bg-surface',
    isFocused && 'border-accent',
    error && 'border-danger',
  );
}

export function FieldError({ message }: { message?: string }) {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </Text>
  );
}

/** Lays out a control with its label above, and its error or else its hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text variant="caption" weight="semibold" color="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
