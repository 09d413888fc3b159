import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lounge } from '@/shared/api';
import { Banner, Button, DetailRow, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { selectUser, useAppSelector, useNow } from '@/store';

import { describeTimeZone } from '../lib/time-zones';
import { AirportMark } from './airport-mark';
import { LoungeStaff } from './lounge-staff';

type LoungeDetailProps = {
  lounge: Lounge;
  onEdit: () => void;
  onSetLocation: () => void;
  onOpenDesk: () => void;
};

export function LoungeDetail({ lounge, onEdit, onSetLocation, onOpenDesk }: LoungeDetailProps) {
  const { t } = useTranslation(['lounges', 'common']);
  const format = useFormatters(lounge.timezone);
  const now = useNow();
  const isAssigned = useAppSelector(selectUser)?.loungeIds.includes(lounge.id);
  const { lat, lng } = lounge;
  const coordinates = lat === null || lng === null ? null : `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

  return (
    <>
      <View className="flex-row items-center gap-4">
        <AirportMark code={lounge.airportIata} isLarge />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {lounge.name}
          </Text>
          <Text color="muted">{joinDetails(lounge.airportIata, lounge.terminal)}</Text>
        </View>
      </View>
      {!coordinates && <Banner tone="warning" message={t('detail.locationMissing')} />}
      <View>
        <DetailRow label={t('form.capacity')} value={t('seats', { count: lounge.capacity })} />
        <DetailRow label={t('form.timezone')} value={describeTimeZone(lounge.timezone).label} />
        <DetailRow label={t('detail.localTime')} value={format.formatTime(now)} />
        <DetailRow
          label={t('detail.location')}
          value={
            coordinates
              ? t('detail.coordinates', { coordinates, radius: lounge.radiusM })
              : t('noLocation')
          }
        />
      </View>
      {!isAssigned && <Banner message={t('detail.notAssigned')} />}
      <View className="flex-row flex-wrap gap-2">
        {coordinates && isAssigned && (
          <Button
            icon={ScanLine}
            label={t('detail.openDesk')}
            onPress={onOpenDesk}
            className="grow"
          />
        )}
        <Button
          variant={coordinates ? 'neutral' : 'primary'}
          icon={MapPin}
          label={t(coordinates ? 'detail.updateLocation' : 'detail.setLocation')}
          onPress={onSetLocation}
          className="grow"
        />
        <Button
          variant="neutral"
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={onEdit}
          className="grow"
        />
      </View>
      <LoungeStaff loungeId={lounge.id} />
    </>
  );
}
