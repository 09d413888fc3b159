import { View } from 'react-native';

import { Text } from '@/shared/components/ui';

import { type Mail, useDevResource } from './dev-api';
import { PanelSection } from './panel-section';

const VISIBLE_MAIL_COUNT = 5;

export function MailSection({ apiUrl }: { apiUrl: string }) {
  const { value: messages, error } = useDevResource<Mail[]>(`${apiUrl}/dev/mail`);

  return (
    <PanelSection title="Mail" error={error}>
      {messages?.length === 0 && (
        <Text color="muted">Invite someone to see their e-mail here.</Text>
      )}
      {messages?.slice(0, VISIBLE_MAIL_COUNT).map(({ to, subject, text }) => (
        <View key={text} className="w-full gap-1 rounded-mark bg-control p-4">
          <Text variant="label">{subject}</Text>
          <Text variant="caption" color="muted">
            To {to}
          </Text>
          <Text variant="caption" selectable>
            {text.trim()}
          </Text>
        </View>
      ))}
    </PanelSection>
  );
}
