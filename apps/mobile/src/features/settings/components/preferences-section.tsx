import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Divider,
  type Option,
  Section,
  SegmentedControl,
  SwitchRow,
  Text,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { usePlatform } from '@/shared/platform';
import { selectSettings, settingsChanged, useAppDispatch, useAppSelector } from '@/store';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'en', 'es'] as const;

type ChoiceRowProps<Value extends string> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>) {
  const { isTablet } = useLayout();
  return (
    <View className={isTablet ? 'flex-row items-center justify-between py-3' : 'gap-2 py-3'}>
      <Text variant="label">{props.label}</Text>
      <SegmentedControl {...props} className={isTablet ? 'min-w-[360px]' : undefined} />
    </View>
  );
}

export function PreferencesSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { feedback } = usePlatform();
  const settings = useAppSelector(selectSettings);

  function changeSound(isSoundEnabled: boolean) {
    dispatch(settingsChanged({ isSoundEnabled }));
    if (isSoundEnabled) feedback.playSound('success');
  }

  return (
    <Section title={t('device')}>
      <ChoiceRow
        label={t('theme')}
        options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => dispatch(settingsChanged({ theme }))}
      />
      <Divider />
      <ChoiceRow
        label={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={settings.language}
        onChange={(language) => dispatch(settingsChanged({ language }))}
      />
      <Divider />
      <SwitchRow
        label={t('sound')}
        hint={t('soundHint')}
        value={settings.isSoundEnabled}
        onChange={changeSound}
      />
      <Divider />
    </Section>
  );
}
