import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerOff from 'lucide-react-native/icons/server-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';
import { type ErrorKind, getErrorKind } from '@/shared/lib/use-error-message';

import type { Action } from './banner';
import { Button } from './button';
import { IconTile } from './icon';
import { Text } from './text';
import type { Tone } from './tone';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
  className?: string;
};

export function EmptyState({ icon, title, message, action, tone, className }: EmptyStateProps) {
  return (
    <View className={mergeClasses('grow items-center justify-center px-6 py-10', className)}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="section" className="mt-4 max-w-sm text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="mt-1.5 max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="tonal" className="mt-5" {...action} />}
    </View>
  );
}

const ERROR_APPEARANCES: Partial<Record<ErrorKind, { icon: LucideIcon; tone: Tone }>> = {
  offline: { icon: WifiOff, tone: 'warning' },
  forbidden: { icon: Lock, tone: 'neutral' },
  notFound: { icon: SearchX, tone: 'neutral' },
  unsupported: { icon: ServerOff, tone: 'neutral' },
};

type ErrorStateProps = { error: unknown; onRetry?: () => void; className?: string };

export function ErrorState({ error, onRetry, className }: ErrorStateProps) {
  const { t } = useTranslation('common');
  const kind = getErrorKind(error);
  return (
    <EmptyState
      {...(ERROR_APPEARANCES[kind] ?? { icon: CircleAlert, tone: 'danger' })}
      title={t(`errors.${kind}.title`)}
      message={t(`errors.${kind}.message`)}
      action={onRetry && { label: t('actions.retry'), icon: RotateCw, onPress: onRetry }}
      className={className}
    />
  );
}
