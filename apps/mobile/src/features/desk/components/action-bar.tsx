import { View } from 'react-native';

import { Button, type ButtonProps } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

type ActionBarProps = { primary: ButtonProps; secondary: ButtonProps[]; isLocked?: boolean };

/** The primary button is always last and lines up with the sheet's second column. */
export function ActionBar({ primary, secondary, isLocked = false }: ActionBarProps) {
  const { isTablet, isWide } = useLayout();
  const isStacked = !isTablet && secondary.length > 1;
  const isDisabled = (action: ButtonProps) => action.isDisabled || (isLocked && !action.isBusy);
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row justify-between gap-3'}>
      <View className="shrink flex-row gap-2">
        {secondary.map((action) => (
          <Button
            key={action.label}
            {...action}
            icon={isTablet ? action.icon : undefined}
            variant="neutral"
            size={isStacked ? 'medium' : 'large'}
            isDisabled={isDisabled(action)}
            className={isTablet ? 'min-w-44 shrink px-5' : 'shrink grow px-4'}
          />
        ))}
      </View>
      <Button
        {...primary}
        icon={isTablet ? primary.icon : undefined}
        size="large"
        isDisabled={isDisabled(primary)}
        className={isWide ? 'w-[430px] shrink' : 'shrink grow px-4'}
      />
    </View>
  );
}
