import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/components/ui';

export function TermLine({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} size={14} />
      <Text variant="caption" color="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
