import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import { ListRow, PartnerMark } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { selectLounge, selectPartnersById, useAppSelector, useNow } from '@/store';
import type { QueuedWrite } from '@/store';

import { getWriteAction } from '../lib/describe-write';
import { useWriteLounge } from '../lib/use-write-lounge';

type WriteRowProps = { write: QueuedWrite } & Pick<
  ComponentProps<typeof ListRow>,
  'trailing' | 'hasDivider' | 'className'
>;

export function WriteRow({ write, ...rowProps }: WriteRowProps) {
  const { t } = useTranslation('sync');
  const { customerName, flightNo, loungeId, partnerId } = write.visit;
  const partnersById = useAppSelector(selectPartnersById);
  const isSelectedLounge = useAppSelector((state) => selectLounge(state)?.id === loungeId);
  const lounge = useWriteLounge(write);
  const { formatDate, formatDateTime, formatTime } = useFormatters(lounge?.timezone);
  const { occurredAt } = write.body;
  const isToday = formatDate(occurredAt) === formatDate(useNow());

  return (
    <ListRow
      leading={<PartnerMark partner={partnersById[partnerId ?? ''] ?? null} />}
      title={lounge ? formatCustomerName(customerName) : t('otherLounge')}
      subtitle={joinDetails(
        t(`writes.${getWriteAction(write)}`),
        lounge && flightNo && formatFlightNumber(flightNo),
        isToday ? formatTime(occurredAt) : formatDateTime(occurredAt),
        isSelectedLounge ? null : lounge?.name,
      )}
      {...rowProps}
    />
  );
}
