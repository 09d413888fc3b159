import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportIssue } from '@/shared/api';
import { Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { isColumnName } from '../lib/columns';

function IssueRow({ issue }: { issue: ImportIssue }) {
  const { t } = useTranslation('imports');
  const { code, rowNumber, value, otherRowNumber } = issue;
  const column = isColumnName(issue.column) ? t(`columns.${issue.column}.title`) : '';
  return (
    <View accessible className="flex-row gap-3 border-b border-divider py-3">
      <View className="w-24">
        <Text variant="label" isTabular>
          {rowNumber === null ? t('issueList.file') : t('issueList.row', { rowNumber })}
        </Text>
        {rowNumber !== null && column ? (
          <Text variant="caption" color="muted">
            {column}
          </Text>
        ) : null}
      </View>
      <Text className="flex-1">{t(`issues.${code}`, { column, value, otherRowNumber })}</Text>
    </View>
  );
}

/** `issues` holds the first of `issueCount`; the server limits it to a length that needs no paging. */
export function IssueList({ issues, issueCount }: { issues: ImportIssue[]; issueCount: number }) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const unlistedCount = issueCount - issues.length;
  return (
    <View>
      {issues.map((issue, index) => (
        <IssueRow key={index} issue={issue} />
      ))}
      {unlistedCount > 0 && (
        <Text color="muted" className="pt-3">
          {t('issueList.more', { total: formatNumber(unlistedCount) })}
        </Text>
      )}
    </View>
  );
}
