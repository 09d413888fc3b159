import ScanLine from 'lucide-react-native/icons/scan-line';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField, TextField } from '@/shared/components/form';
import { Button, Section } from '@/shared/components/ui';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { useLayout } from '@/shared/lib/use-layout';

import { MAX_NAME_LENGTH } from '../lib/manual-entry-schema';
import type { ManualEntryValues } from '../lib/manual-entry-values';

const CODE_INPUT = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

type TravellerSectionProps = {
  control: Control<ManualEntryValues>;
  onOpenCamera: () => void;
  onNameSubmit: () => void;
  onSubmit: () => void;
};

export function TravellerSection({
  control,
  onOpenCamera,
  onNameSubmit,
  onSubmit,
}: TravellerSectionProps) {
  const { t } = useTranslation('desk');
  const { isTablet } = useLayout();
  const isPass = useWatch({ control, name: 'docType' }) === 'boardingPass';
  return (
    <Section
      title={t('manualEntry.customerSection')}
      action={
        <Button
          variant="tonal"
          icon={ScanLine}
          label={t('manualEntry.scanToFill')}
          onPress={onOpenCamera}
        />
      }
    >
      <View className="gap-4">
        <TextField
          control={control}
          name="customerName"
          label={t('manualEntry.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint={isPass ? 'next' : 'go'}
          onSubmitEditing={onNameSubmit}
        />
        <View className={isTablet ? 'flex-row gap-4' : 'gap-4'}>
          <View className={mergeClasses('flex-row gap-4', isTablet && 'flex-1')}>
            <TextField
              {...CODE_INPUT}
              control={control}
              name="flightNo"
              label={t(isPass ? 'manualEntry.flightNo' : 'manualEntry.optionalFlightNo')}
              maxLength={10}
              enterKeyHint="go"
              onSubmitEditing={() => onSubmit()}
              className="flex-1"
            />
            <TextField
              {...CODE_INPUT}
              control={control}
              name="fromAirport"
              label={t('manualEntry.fromAirport')}
              maxLength={3}
              className="w-32"
            />
          </View>
          <DateField
            control={control}
            name="flightDate"
            label={t('manualEntry.flightDate')}
            className={isTablet ? 'w-64' : undefined}
          />
        </View>
      </View>
    </Section>
  );
}
