import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PartnerMonth, Statement } from '@/shared/api';
import { Banner, Button, Menu, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';

import { useMonthClosing } from '../lib/use-month-closing';
import { useStatementExport } from '../lib/use-statement-export';

type StatementActionsProps = { partnerMonth: PartnerMonth; statement: Statement };

export function StatementActions({ partnerMonth, statement }: StatementActionsProps) {
  const { t } = useTranslation('billing');
  const { formatDate, formatMonth } = useFormatters();
  const { isTablet } = useLayout();
  const { partner, month, state, hasEnded, closedAt, closedByName } = partnerMonth;
  const { isExporting, sharePdf, printPdf, shareCsv } = useStatementExport(partner, statement);
  const { canClose, isClosing, errorMessage, requestClosing } = useMonthClosing(partnerMonth);
  const status = closedAt
    ? t('statement.closedBy', { date: formatDate(closedAt), name: closedByName })
    : !hasEnded && t('statement.notEnded', { month: formatMonth(month) });
  const hasSeveralFinalStatements = state === 'closed' && partnerMonth.statements.length > 1;

  return (
    <View className="gap-2 border-t border-divider py-3">
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <View
        className={
          isTablet ? 'flex-row flex-wrap items-center justify-end gap-x-4 gap-y-2' : 'gap-2'
        }
      >
        {status ? (
          <Text variant="caption" color="muted" className="shrink grow">
            {status}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-2">
          <Menu
            label={t('export.more')}
            items={[
              { label: t('export.print'), icon: Printer, onPress: printPdf },
              { label: t('export.csv'), icon: FileSpreadsheet, onPress: shareCsv },
            ]}
          />
          <Button
            variant={state === 'open' ? 'neutral' : 'primary'}
            icon={isTablet ? FileText : undefined}
            label={
              hasSeveralFinalStatements
                ? t('export.currencyPdf', { currency: statement.currency })
                : t('export.pdf')
            }
            isBusy={isExporting}
            onPress={sharePdf}
            className="shrink grow"
          />
          {state === 'open' && (
            <Button
              icon={isTablet ? Lock : undefined}
              label={t('closing.action')}
              isBusy={isClosing}
              isDisabled={!canClose}
              onPress={requestClosing}
              className="shrink grow"
            />
          )}
        </View>
      </View>
    </View>
  );
}
