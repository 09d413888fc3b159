import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CABIN_PRESETS } from '@/domain/cabins';
import { FieldRow, MultiChipsField, TextField } from '@/shared/components/form';
import { FieldFrame, MultiChipGroup, Section } from '@/shared/components/ui';

import { DOC_TYPES, usesCabins, usesTiers } from '../lib/doc-types';
import { splitLetters } from '../lib/text-lists';
import type { ContractControl } from '../lib/use-contract-form';
import { CABIN_PRESET_NAMES, type CabinPreset, hasCabinPreset } from '../lib/use-policy-text';

/** Chips that add or remove a cabin's usual letters in the `cabins` text field. */
function CabinPresets({ control }: { control: ContractControl }) {
  const { t } = useTranslation(['partners', 'desk']);
  const { field } = useController({ control, name: 'cabins' });
  const letters = splitLetters(field.value);
  const selectedPresets = CABIN_PRESET_NAMES.filter((preset) => hasCabinPreset(letters, preset));

  function changePresets(presets: CabinPreset[]) {
    const previousLetters = selectedPresets.flatMap((preset) => CABIN_PRESETS[preset]);
    const nextLetters = new Set([
      ...presets.flatMap((preset) => CABIN_PRESETS[preset]),
      ...letters.filter((letter) => !previousLetters.includes(letter)),
    ]);
    field.onChange([...nextLetters].join(' '));
  }

  return (
    <FieldFrame label={t('contract.cabins')}>
      <MultiChipGroup
        label={t('contract.cabins')}
        options={CABIN_PRESET_NAMES.map((value) => ({ value, label: t(`desk:cabins.${value}`) }))}
        values={selectedPresets}
        onChange={changePresets}
      />
    </FieldFrame>
  );
}

export function EligibilityFields({ control }: { control: ContractControl }) {
  const { t } = useTranslation(['partners', 'common']);
  const docTypes = useWatch({ control, name: 'docTypes' });

  return (
    <Section title={t('contract.eligibility')} className="gap-3">
      <MultiChipsField
        control={control}
        name="docTypes"
        label={t('contract.docTypes')}
        options={DOC_TYPES.map((value) => ({ value, label: t(`common:docTypes.${value}`) }))}
      />
      {usesCabins(docTypes) && <CabinPresets control={control} />}
      {usesTiers(docTypes) && (
        <FieldRow>
          {usesCabins(docTypes) && (
            <TextField
              control={control}
              name="cabins"
              label={t('contract.cabinLetters')}
              hint={t('contract.cabinLettersHint')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
          <TextField
            control={control}
            name="tiers"
            label={t('contract.tiers')}
            hint={t(usesCabins(docTypes) ? 'contract.passTiersHint' : 'contract.cardTiersHint')}
            autoCapitalize="words"
          />
        </FieldRow>
      )}
    </Section>
  );
}
