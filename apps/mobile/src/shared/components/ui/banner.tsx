import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { useVoiceOverAnnouncement } from '@/shared/lib/use-voice-over-announcement';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONE_STYLES } from './tone';

const AGE_REFRESH_INTERVAL_MS = 30_000;

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export type Action = { label: string; onPress: () => void; icon?: LucideIcon; isBusy?: boolean };

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  className?: string;
};

export function Banner({ message, title, tone = 'neutral', icon, action, className }: BannerProps) {
  const { background, color } = TONE_STYLES[tone];
  useVoiceOverAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-3 rounded-input pl-4',
        action ? 'pr-2' : 'pr-4',
        background,
        className,
      )}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={color} />
      {/* The action moves below the text when both do not fit on one line. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        <View className="shrink grow basis-44 py-3">
          {title ? (
            <Text variant="label" color={color}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'body'}>{message}</Text>
        </View>
        {action && <Button variant="ghost" {...action} />}
      </View>
    </View>
  );
}

type OfflineBannerProps = { updatedAt?: Date | string | number | null; className?: string };

export function OfflineBanner({ updatedAt, className }: OfflineBannerProps) {
  const { t } = useTranslation('common');
  const { formatAge } = useFormatters();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), AGE_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const message = updatedAt
    ? t('offline.cachedWithAge', { age: formatAge(updatedAt, now) })
    : t('offline.cached');
  return <Banner tone="warning" icon={WifiOff} message={message} className={className} />;
}
