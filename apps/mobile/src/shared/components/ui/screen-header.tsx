import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '@/shared/lib/use-go-back';
import { useLayout } from '@/shared/lib/use-layout';

import { IconButton } from './button';
import { Text } from './text';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  hasBackButton: boolean;
};

export function ScreenHeader({ title, subtitle, actions, hasBackButton }: ScreenHeaderProps) {
  const { t } = useTranslation('common');
  const { isTablet, gutter } = useLayout();
  const goBack = useGoBack();

  return (
    <View
      className="flex-row items-center gap-3 py-2"
      style={{ minHeight: isTablet ? 88 : 76, paddingHorizontal: gutter }}
    >
      {hasBackButton && (
        <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={goBack} />
      )}
      <View className={isTablet ? 'flex-1 flex-row items-baseline gap-3' : 'flex-1'}>
        <Text role="heading" variant="title" numberOfLines={1} className="shrink">
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant={isTablet ? 'body' : 'caption'}
            color="muted"
            numberOfLines={1}
            className={isTablet ? 'flex-1' : undefined}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
    </View>
  );
}
