import { Text } from '@/shared/components/ui';

/** The rail and the tab bar have a fixed width, so their labels grow less than other text. */
const MAX_LABEL_SCALE = 1.15;

export function NavigationLabel({ label, isActive }: { label: string; isActive: boolean }) {
  return (
    <Text
      variant="micro"
      color={isActive ? 'ink' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {label}
    </Text>
  );
}
