import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { Text } from '@/shared/components/ui';

import { useVerdictFeedback } from '../lib/use-feedback';
import { ActionBar } from './action-bar';
import { DeskSheet } from './desk-sheet';
import { VerdictBand } from './verdict-band';

type UnrecognisedSheetProps = {
  isPaymentCard: boolean;
  onEnterManually: () => void;
  onClose: () => void;
};

export function UnrecognisedSheet({
  isPaymentCard,
  onEnterManually,
  onClose,
}: UnrecognisedSheetProps) {
  const { t } = useTranslation('desk');
  const title = t('unrecognised.title');
  useVerdictFeedback('warning', title);
  return (
    <DeskSheet
      label={t('result.label')}
      onClose={onClose}
      header={
        <VerdictBand
          kind="warning"
          icon={CircleQuestionMark}
          title={title}
          subtitle={t('unrecognised.subtitle')}
          onClose={onClose}
        />
      }
      footer={
        <ActionBar
          primary={{ label: t('enterManually'), icon: Keyboard, onPress: onEnterManually }}
          secondary={[{ label: t('unrecognised.scanAgain'), onPress: onClose }]}
        />
      }
    >
      <Text variant="section" weight="regular" className="pb-2">
        {t(isPaymentCard ? 'unrecognised.paymentCard' : 'unrecognised.message')}
      </Text>
    </DeskSheet>
  );
}
