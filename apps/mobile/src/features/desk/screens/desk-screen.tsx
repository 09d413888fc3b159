import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisconnectBanner } from '@/features/readers/components/disconnect-banner';
import { ReaderInput } from '@/features/readers/components/reader-input';
import { Button, Screen } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import { useLayout } from '@/shared/lib/use-layout';
import { useLounge } from '@/store';

import { DeskColumns } from '../components/desk-columns';
import { DeskHeaderActions } from '../components/desk-header-actions';
import { LastAdmissions } from '../components/last-admissions';
import { NotSyncedPane } from '../components/not-synced-pane';
import { OccupancySummary } from '../components/occupancy-summary';
import { ResultSheet } from '../components/result-sheet';
import { ScanPane } from '../components/scan-pane';
import { UnrecognisedSheet } from '../components/unrecognised-sheet';
import { Viewfinder } from '../components/viewfinder';
import { useFrontDesk } from '../lib/use-front-desk';

/** Each scan renders this screen before its verdict, so the parts that ignore scans are memoized. */
export function DeskScreen() {
  const { t } = useTranslation('desk');
  const { isTablet, isWide } = useLayout();
  const lounge = useLounge();
  const desk = useFrontDesk();
  const { current, waitingCount } = desk;
  const stackedHeight = isTablet ? 'min-h-[360px]' : 'min-h-[268px]';

  const scanner = (
    <>
      <DisconnectBanner />
      <Viewfinder className={isWide ? 'grow' : stackedHeight}>
        {desk.hasSynced ? (
          <ScanPane
            isCameraRunning={desk.isFocused}
            onCameraScan={(text) => desk.handleScan(text, 'camera')}
          />
        ) : (
          <NotSyncedPane />
        )}
      </Viewfinder>
      <Button
        variant="tonal"
        size={isTablet ? 'large' : 'medium'}
        icon={Keyboard}
        label={t('enterManually')}
        isDisabled={!desk.hasSynced}
        onPress={desk.openManualEntry}
      />
      {desk.hasSynced && <OccupancySummary />}
    </>
  );

  return (
    <View className="flex-1">
      <Screen
        title={lounge.name}
        subtitle={isTablet ? joinDetails(lounge.airportIata, lounge.terminal) : undefined}
        actions={<DeskHeaderActions />}
        layout="fixed"
      >
        <DeskColumns scanner={scanner} admissions={<LastAdmissions className="grow" />} />
      </Screen>
      <ReaderInput isEnabled={desk.isFocused} onScan={desk.handleScan} />
      {current?.scan.kind === 'document' && (
        <ResultSheet
          key={current.id}
          document={current.scan.document}
          source={current.source}
          scanNotice={waitingCount > 0 ? t('result.waiting', { count: waitingCount }) : undefined}
          onDecided={desk.closeResult}
          onDismiss={desk.closeResult}
          onUseCardOrVoucher={desk.enterCardOrVoucher}
        />
      )}
      {(current?.scan.kind === 'unrecognised' || current?.scan.kind === 'paymentCard') && (
        <UnrecognisedSheet
          key={current.id}
          isPaymentCard={current.scan.kind === 'paymentCard'}
          onEnterManually={desk.openManualEntry}
          onClose={desk.closeResult}
        />
      )}
    </View>
  );
}
