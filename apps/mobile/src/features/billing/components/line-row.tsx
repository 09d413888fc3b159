import { router } from 'expo-router';
import Diff from 'lucide-react-native/icons/diff';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import type { StatementLine } from '@/shared/api';
import { Badge, IconButton, ListRow } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

import { AmountText } from './amount-text';

type LineRowProps = { line: StatementLine; currency: string; canAdjust: boolean };

export function LineRow({ line, currency, canAdjust }: LineRowProps) {
  const { t } = useTranslation('billing');
  const { formatDate, formatTime } = useFormatters(line.timezone);
  const { visitId, checkInAt, guestsFree, guestsBilled, guestsPaidAtDesk } = line;
  const name = formatCustomerName(line.customerName);

  return (
    <View className="flex-row items-center gap-1 border-b border-divider">
      <ListRow
        title={name}
        subtitle={joinDetails(
          `${formatDate(checkInAt, 'short')} ${formatTime(checkInAt)}`,
          line.flightNo && formatFlightNumber(line.flightNo),
          guestsBilled > 0 && t('line.billedGuests', { count: guestsBilled }),
          guestsPaidAtDesk > 0 && t('line.deskGuests', { count: guestsPaidAtDesk }),
          guestsFree > 0 && t('line.freeGuests', { count: guestsFree }),
          line.loungeName,
        )}
        trailing={
          <>
            {line.isLate && <Badge tone="warning" label={t('line.late')} />}
            <AmountText amount={line.amount} currency={currency} />
          </>
        }
        hasDivider={false}
        onPress={() => router.push(`/visits/${visitId}`)}
        className="flex-1"
      />
      {canAdjust && (
        <IconButton
          variant="ghost"
          icon={Diff}
          label={t('line.adjust', { name })}
          onPress={() => router.push(`/billing/adjustment?visitId=${visitId}`)}
        />
      )}
    </View>
  );
}
