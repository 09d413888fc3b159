import { Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

export function AmountText({ amount, currency }: { amount: string; currency: string }) {
  const { formatMoney } = useFormatters();
  return (
    <Text variant="label" isTabular>
      {formatMoney(amount, currency)}
    </Text>
  );
}
