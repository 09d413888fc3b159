import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/shared/components/ui';

const NO_TIER = '';

type TierChipsProps = {
  /** The accessible name, which matches the label beside the chips. */
  label: string;
  tiers: readonly string[];
  value: string | null;
  onChange: (tier: string | null) => void;
  isDisabled?: boolean;
  className?: string;
};

export function TierChips({ tiers, value, onChange, ...groupProps }: TierChipsProps) {
  const { t } = useTranslation('desk');
  return (
    <ChipGroup
      {...groupProps}
      options={[
        { value: NO_TIER, label: t('result.noTier') },
        ...tiers.map((tier) => ({ value: tier, label: tier })),
      ]}
      value={value ?? NO_TIER}
      onChange={(tier) => onChange(tier === NO_TIER ? null : tier)}
    />
  );
}
