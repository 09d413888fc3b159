import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import { FlightStatusBadge } from '@/features/flights/components/flight-status-badge';
import { Button, DetailRow, Dialog } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import type { OpenVisit } from '@/store';

type VisitDialogProps = {
  visit: OpenVisit;
  onAddGuest: () => void;
  onCheckOut: () => void;
  onClose: () => void;
};

export function VisitDialog({ visit, onAddGuest, onCheckOut, onClose }: VisitDialogProps) {
  const { t } = useTranslation('visits');
  const { formatTime } = useFormatters();
  const router = useRouter();
  const { flight, flightNo, guestsFree, guestsPaid } = visit;
  const guestSummary = joinDetails(
    guestsFree > 0 ? t('guestCounts.free', { count: guestsFree }) : null,
    guestsPaid > 0 ? t('guestCounts.paid', { count: guestsPaid }) : null,
  );

  function openVisit(): void {
    onClose();
    router.push(`/visits/${visit.id}`);
  }

  return (
    <Dialog isVisible size="small" title={formatCustomerName(visit.customerName)} onClose={onClose}>
      <View>
        {flightNo !== null && (
          <DetailRow
            label={joinDetails(
              formatFlightNumber(flightNo),
              flight?.gate && t('gate', { gate: flight.gate }),
            )}
          >
            <FlightStatusBadge flight={flight} />
          </DetailRow>
        )}
        <DetailRow label={t('columns.checkIn')} value={formatTime(visit.checkInAt)} />
        <DetailRow label={t('columns.checkOut')} value={formatTime(visit.checkOutDueAt)} />
        <DetailRow
          label={t('details.guests')}
          value={guestSummary || t('details.noGuests')}
          hasDivider={false}
        />
      </View>
      <View className="gap-2">
        <Button icon={LogOut} label={t('checkOut')} onPress={onCheckOut} />
        <Button variant="tonal" icon={UserPlus} label={t('addGuest.action')} onPress={onAddGuest} />
        {!visit.isPending && (
          <Button
            variant="ghost"
            icon={FileText}
            label={t('details.viewVisit')}
            onPress={openVisit}
          />
        )}
      </View>
    </Dialog>
  );
}
