import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AirportMark } from '@/features/lounges/components/airport-mark';
import type { Lounge, User } from '@/shared/api';
import { FormError } from '@/shared/components/form';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  DetailRow,
  ListRow,
  Section,
  Text,
} from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { useUserActions } from '../lib/use-user-actions';
import { STATUS_TONES, type UserStatus } from '../lib/user-status';

type UserDetailProps = {
  user: User;
  status: UserStatus;
  lounges: Lounge[];
  onEdit: () => void;
};

export function UserDetail({ user, status, lounges, onEdit }: UserDetailProps) {
  const { t } = useTranslation(['users', 'common']);
  const format = useFormatters();
  const { sendCode, toggleActive, isSending, isToggling, errorMessage } = useUserActions(user);
  const expiryTime = user.invitation ? format.formatDateTime(user.invitation.expiresAt) : '';

  return (
    <>
      <View className="flex-row items-center gap-4">
        <Avatar name={user.name} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {user.name}
          </Text>
          <Text variant="caption" color="muted">
            {user.email}
          </Text>
        </View>
      </View>
      {status !== 'active' && (
        <Banner tone={STATUS_TONES[status]} message={t(`notice.${status}`, { time: expiryTime })} />
      )}
      <View>
        <DetailRow label={t('detail.status')}>
          <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
        </DetailRow>
        <DetailRow label={t('form.role')} value={t(`common:roles.${user.role}`)} />
        <DetailRow label={t('detail.added')} value={format.formatDate(user.createdAt)} />
      </View>
      <FormError message={errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tonal"
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={onEdit}
          className="grow"
        />
        {user.active && (
          <Button
            variant="neutral"
            icon={user.hasPassword ? KeyRound : Mail}
            label={t(user.hasPassword ? 'detail.resetPassword' : 'detail.resend')}
            isBusy={isSending}
            onPress={sendCode}
            className="grow"
          />
        )}
        <Button
          variant={user.active ? 'dangerTonal' : 'neutral'}
          icon={user.active ? UserX : UserCheck}
          label={t(user.active ? 'detail.disable' : 'detail.enable')}
          isBusy={isToggling}
          onPress={toggleActive}
          className="grow"
        />
      </View>
      <Section title={t('form.lounges')} className="mt-2">
        {lounges.length === 0 && <Text color="muted">{t('noLounges')}</Text>}
        {lounges.map((lounge) => (
          <ListRow
            key={lounge.id}
            leading={<AirportMark code={lounge.airportIata} />}
            title={lounge.name}
            subtitle={lounge.terminal}
          />
        ))}
      </Section>
    </>
  );
}
