import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import type { SearchResult } from '@/shared/api';
import { Badge, DayAndTime, ListRow, PartnerMark } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import { useLounge } from '@/store';

import { useDocumentNumber } from '../lib/use-document-number';
import { VerdictBadge } from './verdict-badge';

/** Only exceptions get a badge, so that they stand out in a list of ordinary admissions. */
function ExceptionBadge({ result }: { result: SearchResult }) {
  const { t } = useTranslation('search');
  if (result.isVoid) return <Badge label={t('badges.void')} />;
  if (result.flagged) return <Badge tone="warning" label={t('badges.flagged')} />;
  return result.verdict === 'admitted' ? null : <VerdictBadge verdict={result.verdict} />;
}

type SearchResultRowProps = {
  result: SearchResult;
  today: string;
  isSelected: boolean;
  onPress: () => void;
};

export function SearchResultRow({ result, today, ...rowProps }: SearchResultRowProps) {
  const name = formatCustomerName(result.customerName);
  const isOtherLounge = result.loungeId !== useLounge().id;
  const documentNumber = useDocumentNumber(result, result.partner);
  return (
    <ListRow
      title={name}
      titleSuffix={result.guestCount > 0 ? `+${result.guestCount}` : undefined}
      subtitle={joinDetails(
        result.flightNo ? formatFlightNumber(result.flightNo) : result.partner?.name,
        documentNumber,
        isOtherLounge ? result.loungeName : null,
      )}
      leading={<PartnerMark partner={result.partner} />}
      badge={<ExceptionBadge result={result} />}
      trailing={<DayAndTime instant={result.checkInAt} today={today} timeZone={result.timezone} />}
      {...rowProps}
    />
  );
}
