import { useTranslation } from 'react-i18next';

import type { Verdict } from '@/shared/api';
import { Badge, type Tone } from '@/shared/components/ui';

const VERDICT_TONES: Record<Verdict, Tone> = {
  admitted: 'success',
  overridden: 'accent',
  refused: 'danger',
};

export function VerdictBadge({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation('common');
  return <Badge tone={VERDICT_TONES[verdict]} label={t(`verdicts.${verdict}`)} />;
}
