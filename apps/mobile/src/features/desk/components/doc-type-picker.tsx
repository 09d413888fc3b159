import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketsPlane from 'lucide-react-native/icons/tickets-plane';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DOC_TYPES, type DocType } from '@/domain/types';
import { Icon, Text } from '@/shared/components/ui';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { useLayout } from '@/shared/lib/use-layout';

const ICONS: Record<DocType, LucideIcon> = {
  boardingPass: TicketsPlane,
  loyaltyCard: CreditCard,
  membership: IdCard,
  voucher: Ticket,
};

type DocTypePickerProps = { value: DocType; onChange: (docType: DocType) => void };

export function DocTypePicker({ value, onChange }: DocTypePickerProps) {
  const { t } = useTranslation(['desk', 'common']);
  const { isTablet } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={t('manualEntry.docType')}
      className={mergeClasses('flex-row', isTablet ? 'gap-3' : 'gap-1')}
    >
      {DOC_TYPES.map((docType) => {
        const isSelected = docType === value;
        const label = t(`common:docTypes.${docType}`);
        return (
          <Pressable
            key={docType}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(docType)}
            className={mergeClasses(
              'flex-1 items-center rounded-input border active:opacity-60',
              isTablet ? 'gap-2 py-5' : 'gap-1 pb-2 pt-3',
              isSelected ? 'border-accent bg-accent-tint' : 'border-divider bg-surface',
            )}
          >
            <Icon
              icon={ICONS[docType]}
              color={isSelected ? 'accent' : 'muted'}
              size={isTablet ? 28 : 22}
            />
            <Text
              variant={isTablet ? 'label' : 'micro'}
              color={isSelected ? 'accent' : 'ink'}
              // A quarter of a phone's width has no room for a larger "Membership".
              maxFontSizeMultiplier={isTablet ? 1.3 : 1.05}
              className="text-center"
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
