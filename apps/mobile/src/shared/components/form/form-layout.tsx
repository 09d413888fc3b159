import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Banner } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

/** Places fields side by side on tablets and stacks them on phones. */
export function FieldRow({ children }: PropsWithChildren) {
  const { isTablet } = useLayout();
  return (
    <View className={isTablet ? 'flex-row gap-4' : 'gap-4'}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} className={isTablet ? 'flex-1' : undefined}>
            {field}
          </View>
        ))}
    </View>
  );
}

export function FormError({ message }: { message?: string | null }) {
  return message ? <Banner tone="danger" message={message} /> : null;
}
