import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';

import { matchesSearch } from '@/shared/lib/matches-search';

import { Dialog } from './dialog';
import { Icon } from './icon';
import type { Option } from './option';
import { type PickerFieldProps, PickerInput } from './picker-input';
import { LabelWithHint } from './rows';
import { Text } from './text';
import { SearchField } from './text-input';

type ChoiceProps<Value extends string> = {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isSearchable?: boolean;
};

function OptionList<Value extends string>({
  options,
  value,
  onChange,
  isSearchable,
}: ChoiceProps<Value>) {
  const { t } = useTranslation('common');
  const [query, setQuery] = useState('');
  return (
    <>
      {isSearchable && (
        <SearchField value={query} onChange={setQuery} placeholder={t('actions.search')} />
      )}
      <FlatList
        role="radiogroup"
        data={options.filter(({ label, description = '' }) =>
          matchesSearch(`${label} ${description}`, query),
        )}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        // A fixed height keeps the dialog still while the results narrow.
        style={isSearchable && { height: 400 }}
        ListEmptyComponent={
          <Text color="muted" className="py-6 text-center">
            {t('controls.noMatches')}
          </Text>
        }
        renderItem={({ item }) => (
          <Pressable
            role="radio"
            aria-label={item.label}
            accessibilityHint={item.description}
            aria-checked={item.value === value}
            onPress={() => onChange(item.value)}
            className="min-h-[52px] flex-row items-center gap-3 border-b border-divider py-2 active:opacity-60"
          >
            {item.icon && <Icon icon={item.icon} />}
            <LabelWithHint label={item.label} hint={item.description} />
            {item.value === value && <Icon icon={Check} color="accent" />}
          </Pressable>
        )}
      />
    </>
  );
}

type OptionDialogProps<Value extends string> = ChoiceProps<Value> & {
  isVisible: boolean;
  title: string;
  onClose: () => void;
};

function OptionDialog<Value extends string>({
  isVisible,
  title,
  onClose,
  onChange,
  ...choiceProps
}: OptionDialogProps<Value>) {
  return (
    <Dialog isVisible={isVisible} title={title} onClose={onClose} isScrollable={false}>
      <OptionList
        {...choiceProps}
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </Dialog>
  );
}

export type SelectProps<Value extends string> = PickerFieldProps & ChoiceProps<Value>;

export function Select<Value extends string>({
  options,
  value,
  onChange,
  isSearchable,
  ...fieldProps
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerInput
        {...fieldProps}
        icon={ChevronDown}
        valueText={options.find((option) => option.value === value)?.label}
        onOpen={() => setIsOpen(true)}
      />
      <OptionDialog
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        isSearchable={isSearchable}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
