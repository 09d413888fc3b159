import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetSetupStatusQuery } from '@/shared/api';
import { Button, Card, Icon, Text } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { mergeClasses } from '@/shared/lib/merge-classes';

import { SETUP_STEPS, type SetupStep } from '../lib/setup-steps';

type StepMarkerProps = { step: SetupStep; isDone: boolean; isNext: boolean };

function StepMarker({ step, isDone, isNext }: StepMarkerProps) {
  const { t } = useTranslation('lounges');
  const { isTablet } = useLayout();
  const name = t(`setup.${step}.name`);
  return (
    <View
      accessible
      role="listitem"
      aria-label={isDone ? t('setup.stepDone', { step: name }) : name}
      className={mergeClasses('gap-2 pr-2', isTablet ? 'min-w-[16.6%]' : 'min-w-[33.3%]')}
    >
      <View className={mergeClasses('h-1.5 rounded-full', isDone ? 'bg-success' : 'bg-control')} />
      <View className="flex-row items-center gap-1.5">
        {isDone ? (
          <Icon icon={CircleCheck} color="success" size={16} />
        ) : (
          <Icon icon={isNext ? CircleDot : Circle} color={isNext ? 'accent' : 'muted'} size={16} />
        )}
        <Text variant="caption" weight="semibold" color={isNext ? 'ink' : 'muted'}>
          {name}
        </Text>
      </View>
    </View>
  );
}

/** Shows a new installation its next step; renders nothing once all steps are done. */
export function SetupChecklist({ onStartStep }: { onStartStep: (step: SetupStep) => void }) {
  const { t } = useTranslation('lounges');
  const { data: status } = useGetSetupStatusQuery();
  const nextStep = status && SETUP_STEPS.find((step) => !status[step]);
  if (!status || !nextStep) return null;
  const doneCount = SETUP_STEPS.filter((step) => status[step]).length;

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="section" className="shrink">
          {t('setup.title')}
        </Text>
        <Text variant="caption" color="muted" isTabular>
          {t('setup.progress', { done: doneCount, total: SETUP_STEPS.length })}
        </Text>
      </View>
      <View role="list" className="-mr-2 flex-row flex-wrap gap-y-3">
        {SETUP_STEPS.map((step) => (
          <StepMarker key={step} step={step} isDone={status[step]} isNext={step === nextStep} />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center gap-3">
        <Text color="muted" className="min-w-56 flex-1">
          {t(`setup.${nextStep}.hint`)}
        </Text>
        <Button
          variant="tonal"
          label={t(`setup.${nextStep}.action`)}
          onPress={() => onStartStep(nextStep)}
        />
      </View>
    </Card>
  );
}
