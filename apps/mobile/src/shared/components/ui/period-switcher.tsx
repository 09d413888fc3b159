import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

import { Button, IconButton } from './button';

type PeriodSwitcherProps = PropsWithChildren<{
  label: string;
  accessibilityLabels: { previous: string; next: string; choose: string };
  isLatest: boolean;
  onStep: (offset: -1 | 1) => void;
  onChoose: () => void;
}>;

/** Steps through days or months. `children` is the picker that `onChoose` opens. */
export function PeriodSwitcher({
  label,
  accessibilityLabels: { previous, next, choose },
  isLatest,
  onStep,
  onChoose,
  children,
}: PeriodSwitcherProps) {
  const { isTablet } = useLayout();
  const previousButton = (
    <IconButton icon={ChevronLeft} label={previous} onPress={() => onStep(-1)} />
  );

  // On a phone, a leading chevron would sit directly below the header's identical back button.
  return (
    <View className="flex-row items-center gap-2">
      {isTablet && previousButton}
      <Button
        variant="neutral"
        icon={CalendarIcon}
        label={label}
        accessibilityLabel={choose}
        onPress={onChoose}
        className="min-w-48 shrink grow"
      />
      {!isTablet && previousButton}
      <IconButton
        icon={ChevronRight}
        label={next}
        isDisabled={isLatest}
        onPress={() => onStep(1)}
      />
      {children}
    </View>
  );
}
