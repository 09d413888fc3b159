import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReaderInput } from '@/features/readers/components/reader-input';
import { Banner, Button, Dialog, Screen } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { selectHasSynced, useAppSelector } from '@/store';

import { CameraScanner } from '../components/camera-scanner';
import { DocumentSection } from '../components/document-section';
import { ResultSheet } from '../components/result-sheet';
import { TravellerSection } from '../components/traveller-section';
import { Viewfinder } from '../components/viewfinder';
import { useManualEntry } from '../lib/use-manual-entry';

export function ManualEntryScreen() {
  const { t } = useTranslation('desk');
  const { isTablet } = useLayout();
  const isFocused = useIsFocused();
  const hasSynced = useAppSelector(selectHasSynced);
  const entry = useManualEntry();

  return (
    <View className="flex-1">
      <Screen
        title={t('manualEntry.title')}
        layout="form"
        footer={
          <Button
            size="large"
            label={t('manualEntry.submit')}
            isDisabled={!hasSynced}
            onPress={entry.submit}
            className={isTablet ? 'min-w-64' : 'flex-1'}
          />
        }
      >
        {!hasSynced && (
          <Banner tone="warning" title={t('notSynced.title')} message={t('notSynced.message')} />
        )}
        <DocumentSection
          form={entry.form}
          today={entry.today}
          onNumberSubmit={entry.handleNumberSubmit}
        />
        <TravellerSection
          control={entry.form.control}
          onOpenCamera={() => entry.setIsCameraOpen(true)}
          onNameSubmit={entry.handleNameSubmit}
          onSubmit={entry.submit}
        />
      </Screen>
      <ReaderInput isEnabled={isFocused} onScan={entry.handleScan} />
      <Dialog
        isVisible={entry.isCameraOpen}
        title={t('manualEntry.scanTitle')}
        onClose={() => entry.setIsCameraOpen(false)}
      >
        <Viewfinder className={isTablet ? 'min-h-[380px]' : 'min-h-[280px]'}>
          <CameraScanner isRunning hint={t('manualEntry.scanHint')} onScan={entry.handleScan} />
        </Viewfinder>
      </Dialog>
      {entry.document && hasSynced && (
        <ResultSheet
          document={entry.document}
          source="manual"
          scanNotice={entry.hasIgnoredScan ? t('manualEntry.scanIgnored') : undefined}
          onDecided={entry.returnToDesk}
          onDismiss={entry.closeResult}
          onUseCardOrVoucher={entry.enterCardOrVoucher}
        />
      )}
    </View>
  );
}
