import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text } from '@/shared/components/ui';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { useLayout } from '@/shared/lib/use-layout';
import type { FeedbackKind } from '@/shared/platform';

const BACKGROUNDS: Record<FeedbackKind, string> = {
  success: 'bg-success',
  warning: 'bg-warning',
  error: 'bg-danger',
};
/** A longer title is set smaller on a phone. */
const SHORT_TITLE_LENGTH = 8;

type VerdictBandProps = {
  kind: FeedbackKind;
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isLocked?: boolean;
  onClose: () => void;
};

/** Only its button takes touches, so that a drag reaches the sheet's handle under it. */
export function VerdictBand({ kind, icon, title, subtitle, isLocked, onClose }: VerdictBandProps) {
  const { t } = useTranslation('desk');
  const { isTablet, gutter } = useLayout();
  return (
    <View
      className={mergeClasses('rounded-t-sheet pb-5 pt-2', BACKGROUNDS[kind])}
      style={[styles.passThrough, { paddingHorizontal: gutter }]}
    >
      <View
        style={styles.inert}
        className="mb-2 h-[5px] w-11 self-center rounded-full bg-on-status/50"
      />
      <View className="flex-row items-center gap-3" style={styles.passThrough}>
        <View style={styles.inert}>
          <Icon icon={icon} color="onStatus" size={isTablet ? 56 : 48} />
        </View>
        <View style={styles.inert} className="flex-1">
          <Text
            role="heading"
            variant={isTablet || title.length <= SHORT_TITLE_LENGTH ? 'display' : 'figure'}
            color="onStatus"
          >
            {title}
          </Text>
          <Text color="onStatus">{subtitle}</Text>
        </View>
        <IconButton
          icon={X}
          variant="onStatus"
          label={t('result.close')}
          isDisabled={isLocked}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
