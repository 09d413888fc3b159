import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldFrame, Icon } from '@/shared/components/ui';
import { partnerColors } from '@/shared/theme';

const COLOUR_NAMES = Object.keys(partnerColors) as (keyof typeof partnerColors)[];

type ColourSwatchesProps = { value: string; onChange: (colour: string) => void };

export function ColourSwatches({ value, onChange }: ColourSwatchesProps) {
  const { t } = useTranslation('partners');
  return (
    <FieldFrame label={t('form.colour')}>
      <View role="radiogroup" aria-label={t('form.colour')} className="flex-row flex-wrap gap-2">
        {COLOUR_NAMES.map((name) => {
          const isSelected = partnerColors[name] === value.toLowerCase();
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`form.colours.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(partnerColors[name])}
              className="h-12 w-12 items-center justify-center rounded-full active:opacity-60"
              style={{ backgroundColor: partnerColors[name] }}
            >
              {isSelected && <Icon icon={Check} color="white" />}
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
