import { useRouter } from 'expo-router';
import { useState } from 'react';

import { type Lounge, useListLoungesQuery } from '@/shared/api';
import { useLayout } from '@/shared/lib/use-layout';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import {
  loungeSelected,
  selectAssignedLounges,
  selectLounge,
  useAppDispatch,
  useAppSelector,
} from '@/store';

import type { SetupStep } from './setup-steps';

export function useLoungesScreen() {
  const router = useRouter();
  const openTab = useOpenTab();
  const dispatch = useAppDispatch();
  const { isWide } = useLayout();
  const deskLounge = useAppSelector(selectLounge);
  const assignedLounges = useAppSelector(selectAssignedLounges);
  const query = useListLoungesQuery();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Separate from the selection, whose default is lost when a rotation removes the detail pane.
  const [formTarget, setFormTarget] = useState<Lounge | 'new' | null>(null);

  const [isInviting, setIsInviting] = useState(false);
  const lounges = query.data ?? [];
  const selectedLounge =
    lounges.find((lounge) => lounge.id === selectedId) ?? (isWide ? lounges[0] : undefined);

  /** The detail dialog of a narrow window would stay above the next screen. */
  function closeDetailDialog() {
    if (!isWide) setSelectedId(null);
  }

  function openLocationScreen(lounge: Lounge) {
    closeDetailDialog();
    router.push(`/set-location/${lounge.id}`);
  }

  function openDesk(lounge: Lounge) {
    closeDetailDialog();
    dispatch(loungeSelected(lounge));
    openTab('/desk');
  }

  function openFlights() {
    const lounge = deskLounge ?? assignedLounges.find(({ lat }) => lat !== null);
    if (!lounge) return router.push('/select-lounge');
    if (!deskLounge) dispatch(loungeSelected(lounge));
    openTab('/flights');
  }

  function finishForm(savedLounge: Lounge) {
    setFormTarget(null);
    if (isWide) setSelectedId(savedLounge.id);
  }

  const stepActions: Record<SetupStep, () => void> = {
    hasLounge: () => setFormTarget('new'),
    hasLocation: () => lounges[0] && openLocationScreen(selectedLounge ?? lounges[0]),
    hasPartner: () => router.push('/partners/new'),
    hasContract: () => router.push('/contracts/new'),
    hasStaff: () => setIsInviting(true),
    hasFlights: openFlights,
  };

  return {
    query,
    selectedLounge,
    setSelectedId,
    formTarget,
    setFormTarget,
    finishForm,
    isInviting,
    closeInvitation: () => setIsInviting(false),
    openLocationScreen,
    openDesk,
    startSetupStep: (step: SetupStep) => stepActions[step](),
  };
}
