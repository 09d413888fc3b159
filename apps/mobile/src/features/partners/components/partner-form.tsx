import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PartnerOverview } from '@/shared/api';
import {
  ChipsField,
  FieldRow,
  FormError,
  OfflineFormBanner,
  TextField,
} from '@/shared/components/form';
import { Button, Card, Screen, Section } from '@/shared/components/ui';
import { partnerColors } from '@/shared/theme';

import { COLOUR_PATTERN, PARTNER_KINDS } from '../lib/partner-form';
import { usePartnerForm } from '../lib/use-partner-form';
import { ColourSwatches } from './colour-swatches';
import { PartnerHeading } from './partner-heading';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function PartnerForm({ title, partner }: { title: string; partner?: PartnerOverview }) {
  const { t } = useTranslation(['partners', 'common']);
  const { form, submitForm } = usePartnerForm(partner);
  const { control, formState } = form;
  const [name, code, kind, colour] = useWatch({
    control,
    name: ['name', 'code', 'kind', 'colour'],
  });
  const preview = {
    name: name.trim() || t('form.namePlaceholder'),
    code: code.toUpperCase(),
    kind,
    colour: COLOUR_PATTERN.test(colour) ? colour : partnerColors.slate,
  };

  const footer = (
    <View className="flex-1 gap-3">
      <OfflineFormBanner />
      <FormError message={formState.errors.root?.message} />
      <Button
        label={t('common:actions.save')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
        className="min-w-32 self-end"
      />
    </View>
  );

  return (
    <Screen title={title} layout="form" footer={footer}>
      <Card>
        <PartnerHeading partner={preview} />
      </Card>
      <FieldRow>
        <TextField control={control} name="name" label={t('form.name')} maxLength={100} />
        <TextField
          control={control}
          name="code"
          label={t('form.code')}
          hint={t(kind === 'airline' ? 'form.airlineCodeHint' : 'form.codeHint')}
          maxLength={3}
          {...CODE_INPUT_PROPS}
        />
      </FieldRow>
      <ChipsField
        control={control}
        name="kind"
        label={t('form.kind')}
        hint={kind === 'card' ? t('form.cardHint') : undefined}
        options={PARTNER_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <ColourSwatches
        value={colour}
        onChange={(value) =>
          form.setValue('colour', value, { shouldDirty: true, shouldValidate: true })
        }
      />
      <TextField
        control={control}
        name="colour"
        label={t('form.exactColour')}
        maxLength={7}
        autoCapitalize="none"
        autoCorrect={false}
        className="w-60"
      />
      <Section title={t('form.recognition')} className="gap-2">
        <FieldRow>
          <TextField
            control={control}
            name="carrierAliases"
            label={t('form.carrierAliases')}
            hint={t('form.carrierAliasesHint')}
            {...CODE_INPUT_PROPS}
          />
          <TextField
            control={control}
            name="cardPrefixes"
            label={t('form.cardPrefixes')}
            hint={t('form.cardPrefixesHint')}
            {...CODE_INPUT_PROPS}
          />
        </FieldRow>
      </Section>
    </Screen>
  );
}
