import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Diff from 'lucide-react-native/icons/diff';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AcceptVisitDialog } from '@/features/review/components/accept-visit-dialog';
import { VoidVisitDialog } from '@/features/review/components/void-visit-dialog';
import type { VisitDetail } from '@/shared/api';
import { Button } from '@/shared/components/ui';
import { useHasRole } from '@/store';

import { CorrectionDialog } from './correction-dialog';

export function VisitActions({ detail: { visit, billing, timezone } }: { detail: VisitDetail }) {
  const { t } = useTranslation('search');
  const router = useRouter();
  const isSupervisor = useHasRole('supervisor');
  const isAdmin = useHasRole('admin');
  const [openDialog, setOpenDialog] = useState<'accept' | 'correct' | 'void' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const isLocked = billing?.state === 'closed';
  const isEditable = !isLocked && !visit.voidedAt;
  const canCorrect = isEditable && isSupervisor;
  const canAdjust = isLocked && isAdmin && !visit.voidedAt;

  return (
    <>
      {canCorrect && (
        <View className="flex-row flex-wrap gap-2">
          {visit.flagged && (
            <Button
              icon={Check}
              label={t('visit.accept')}
              onPress={() => setOpenDialog('accept')}
            />
          )}
          <Button
            variant="tonal"
            icon={Pencil}
            label={t('visit.correct')}
            onPress={() => setOpenDialog('correct')}
          />
          {isAdmin && (
            <Button
              variant="neutral"
              icon={Ban}
              label={t('visit.void')}
              onPress={() => setOpenDialog('void')}
            />
          )}
        </View>
      )}
      {canAdjust && (
        <Button
          variant="tonal"
          icon={Diff}
          label={t('visit.adjust')}
          onPress={() => router.push(`/billing/adjustment?visitId=${visit.id}`)}
          className="self-start"
        />
      )}
      {openDialog === 'accept' && (
        <AcceptVisitDialog visit={visit} timeZone={timezone} onClose={closeDialog} />
      )}
      {openDialog === 'correct' && <CorrectionDialog visit={visit} onClose={closeDialog} />}
      {openDialog === 'void' && <VoidVisitDialog visit={visit} onClose={closeDialog} />}
    </>
  );
}
