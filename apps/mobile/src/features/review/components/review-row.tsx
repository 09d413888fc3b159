import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import type { ReviewItem } from '@/shared/api';
import { Button, PartnerMark, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { useLayout } from '@/shared/lib/use-layout';
import { selectPartnersById, useAppSelector, useHasRole } from '@/store';

import { canAcceptInBulk } from '../lib/flag-reasons';
import { FlagReasonList } from './flag-reason-list';
import { SelectionBox } from './selection-box';

type ReviewRowProps = {
  item: ReviewItem;
  isSelected: boolean;
  onToggle: () => void;
  onAccept: () => void;
  onVoid: () => void;
};

function VisitSummary({ item: { visit, agentName, partnerName } }: { item: ReviewItem }) {
  const { t } = useTranslation(['review', 'common']);
  const { formatDateTime } = useFormatters();
  const router = useRouter();
  const partner = useAppSelector((state) => selectPartnersById(state)[visit.partnerId ?? '']);
  const guestCount = visit.guestsFree + visit.guestsPaid;
  const admission = { time: formatDateTime(visit.checkInAt), agent: agentName };

  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/visits/${visit.id}`)}
      className="flex-1 flex-row items-center gap-3 active:opacity-60"
    >
      <PartnerMark partner={partner} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={1}>
          {formatCustomerName(visit.customerName)}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(
            partnerName,
            visit.flightNo
              ? formatFlightNumber(visit.flightNo)
              : t(`common:docTypes.${visit.docType}`),
            guestCount > 0 ? t('guests', { count: guestCount }) : null,
          )}
        </Text>
        <Text variant="caption" color="muted">
          {t(visit.capturedOffline ? 'admittedOfflineBy' : 'admittedBy', admission)}
        </Text>
      </View>
    </Pressable>
  );
}

export function ReviewRow({ item, isSelected, onToggle, onAccept, onVoid }: ReviewRowProps) {
  const { t } = useTranslation('review');
  const { isTablet, isWide } = useLayout();
  const canVoid = useHasRole('admin');
  const name = formatCustomerName(item.visit.customerName);
  const actions = (
    <View className="flex-row gap-2">
      {canVoid && (
        <Button
          variant="neutral"
          label={t('void.action')}
          accessibilityLabel={t('void.actionNamed', { name })}
          onPress={onVoid}
        />
      )}
      <Button
        variant="tonal"
        label={t('accept.action')}
        accessibilityLabel={t('accept.actionNamed', { name })}
        onPress={onAccept}
      />
    </View>
  );
  const causeProps = { visit: item.visit, duplicateOf: item.duplicateOf };

  return (
    <View className="gap-3 border-b border-divider py-4">
      <View className="flex-row items-center gap-1">
        <SelectionBox
          label={t('selectNamed', { name })}
          isChecked={isSelected}
          isDisabled={!canAcceptInBulk(item.visit)}
          onPress={onToggle}
        />
        <VisitSummary item={item} />
        {isWide && <FlagReasonList {...causeProps} className="flex-1 px-4" />}
        {isTablet && actions}
      </View>
      {!isWide && (
        <View className="gap-3 pl-[52px]">
          <FlagReasonList {...causeProps} />
          {!isTablet && actions}
        </View>
      )}
    </View>
  );
}
