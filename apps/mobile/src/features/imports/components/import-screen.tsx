import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormError, OfflineFormBanner } from '@/shared/components/form';
import {
  Button,
  Card,
  IconTile,
  ListSkeleton,
  Screen,
  Text,
  useSnackbar,
} from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useGoBack } from '@/shared/lib/use-go-back';
import { useLayout } from '@/shared/lib/use-layout';

import { type ImportRequests, useCsvImport } from '../lib/use-csv-import';
import { ColumnGuide, type ColumnGuideProps } from './column-guide';
import { PreviewReport, type RowDescription } from './preview-report';

type ImportScreenProps<Row> = ImportRequests<Row> &
  ColumnGuideProps & {
    subject: 'vouchers' | 'flights';
    subtitle?: string;
    describeRow: (row: Row) => RowDescription;
  };

export function ImportScreen<Row>(props: ImportScreenProps<Row>) {
  const { subject, subtitle, requiredColumns, optionalColumns, describeRow } = props;
  const { t } = useTranslation(['imports', 'common']);
  const { formatNumber } = useFormatters();
  const { isTablet } = useLayout();
  const showSnackbar = useSnackbar();
  const goBack = useGoBack();
  const countRows = (count: number) => ({ count, total: formatNumber(count) });
  const { upload, preview, activity, errorMessage, ...actions } = useCsvImport(props, (result) => {
    showSnackbar({ message: t(`${subject}.imported`, countRows(result.rowCount)) });
    goBack();
  });
  const hasMissingColumn = preview?.issues.some((issue) => issue.code === 'missingColumn');

  const footer = preview?.issueCount === 0 && (
    <Button
      label={t(`${subject}.submit`, countRows(preview.rowCount))}
      isBusy={activity === 'importing'}
      onPress={actions.submitImport}
    />
  );

  return (
    <Screen title={t(`${subject}.title`)} subtitle={subtitle} layout="form" footer={footer}>
      <OfflineFormBanner />
      <Card className="flex-row flex-wrap items-center gap-4">
        <IconTile icon={FileSpreadsheet} size={52} />
        <View className="min-w-44 flex-1 gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {upload?.fileName ?? t('file.none')}
          </Text>
          <Text variant="caption" color="muted">
            {activity === 'checking' ? t('file.checking') : t(`${subject}.limit`)}
          </Text>
        </View>
        <Button
          variant={upload ? 'neutral' : 'primary'}
          label={t(upload ? 'file.chooseAnother' : 'file.choose')}
          isDisabled={activity !== null}
          onPress={actions.chooseFile}
          className={isTablet ? undefined : 'w-full'}
        />
      </Card>
      <FormError message={errorMessage} />
      {upload && !preview && !activity && (
        <Button
          variant="tonal"
          label={t('common:actions.retry')}
          onPress={actions.recheckFile}
          className="self-center"
        />
      )}
      {activity === 'checking' && <ListSkeleton rowCount={5} />}
      {preview && (
        <PreviewReport
          preview={preview}
          describeRow={describeRow}
          dateOrder={upload?.dateOrder}
          onDateOrderChange={actions.setDateOrder}
          isDisabled={activity !== null}
        />
      )}
      {(!upload || hasMissingColumn) && (
        <ColumnGuide requiredColumns={requiredColumns} optionalColumns={optionalColumns} />
      )}
    </Screen>
  );
}
