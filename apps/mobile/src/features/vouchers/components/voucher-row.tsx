import Ban from 'lucide-react-native/icons/ban';
import Layers from 'lucide-react-native/icons/layers';
import Printer from 'lucide-react-native/icons/printer';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Voucher } from '@/shared/api';
import { Badge, IconTile, Menu, type MenuItem, Text, type Tone } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';

import type { VoucherActions } from '../lib/use-voucher-actions';
import {
  formatVoucherCode,
  getVoucherPhase,
  isUsable,
  type VoucherPhase,
} from '../lib/voucher-display';

const PHASE_TONES: Record<VoucherPhase, Tone> = {
  valid: 'success',
  upcoming: 'accent',
  expired: 'warning',
  used: 'neutral',
  void: 'danger',
};

type VoucherRowProps = { voucher: Voucher; today: string; actions: VoucherActions };

function VoucherMenu({ voucher, today, actions }: VoucherRowProps) {
  const { t } = useTranslation('vouchers');
  const { batchId } = voucher;
  const items: MenuItem[] = [];
  if (isUsable(voucher, today)) {
    const printVoucher = () => actions.printVouchers([voucher]);
    items.push({ icon: Printer, label: t('print.action'), onPress: printVoucher });
    if (batchId) {
      const printBatch = () => actions.printBatch(batchId);
      items.push({ icon: Layers, label: t('print.batch'), onPress: printBatch });
    }
  }
  if (voucher.status !== 'void') {
    const voidVoucher = () => actions.voidVoucher(voucher);
    items.push({ icon: Ban, label: t('void.action'), isDestructive: true, onPress: voidVoucher });
  }

  if (items.length === 0) return <View className="w-12" />;
  const label = t('list.menu', { code: formatVoucherCode(voucher) });
  return <Menu label={label} variant="ghost" items={items} />;
}

export function VoucherRow(props: VoucherRowProps) {
  const { voucher, today } = props;
  const { t } = useTranslation('vouchers');
  const { formatDay } = useFormatters();
  const { isTablet } = useLayout();
  const phase = getVoucherPhase(voucher, today);
  const phaseLabel =
    phase === 'valid' ? t('list.usesLeft', { count: voucher.usesLeft }) : t(`phases.${phase}`);
  const badge = <Badge tone={PHASE_TONES[phase]} label={phaseLabel} />;

  return (
    <View className="min-h-16 flex-row items-center gap-3 border-b border-divider py-2.5">
      {isTablet && (
        <IconTile icon={Ticket} tone={isUsable(voucher, today) ? 'accent' : 'neutral'} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" isTabular className="shrink">
            {formatVoucherCode(voucher)}
          </Text>
          {!isTablet && badge}
        </View>
        <Text variant="caption" color="muted">
          {formatDay(voucher.validFrom)} – {formatDay(voucher.validTo)}
        </Text>
      </View>
      {isTablet && badge}
      <VoucherMenu {...props} />
    </View>
  );
}
