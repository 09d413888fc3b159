import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, Section } from '@/shared/components/ui';

import type { ReceivedRead } from '../lib/use-test-read';
import { TestReadResult } from './test-read-result';

type TestReadSectionProps = { read: ReceivedRead | null; className?: string };

export function TestReadSection({ read, className }: TestReadSectionProps) {
  const { t } = useTranslation('readers');
  return (
    <Section title={t('test.title')} className={className}>
      <Card className={read ? 'mt-1' : 'mt-1 grow'}>
        {read ? (
          <TestReadResult read={read} />
        ) : (
          <EmptyState
            icon={ScanLine}
            title={t('test.waiting.title')}
            message={t('test.waiting.message')}
            className="px-0 py-6"
          />
        )}
      </Card>
    </Section>
  );
}
