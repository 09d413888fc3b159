import { useFocusEffect, useIsFocused, useRouter } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useReducer } from 'react';

import type { AccessDocument, DocumentDraft } from '@/domain/types';
import { useClassifyScan } from '@/features/readers/lib/use-classify-scan';
import type { Visit } from '@/shared/api';
import { usePlatform } from '@/shared/platform';
import { selectHasSynced, useAppSelector, useFlightRefresh } from '@/store';

import { getCardDraft, toRouteParams } from './manual-entry-values';
import { EMPTY_SCAN_QUEUE, listUndecided, reduceScanQueue } from './scan-queue';
import { useFeedback } from './use-feedback';

/** Keeps a double tap on one customer's button from reaching the next customer's. */
const NEXT_RESULT_DELAY_MS = 500;

export function useFrontDesk() {
  const router = useRouter();
  const isFocused = useIsFocused();
  const hasSynced = useAppSelector(selectHasSynced);
  const { system } = usePlatform();
  const classifyScan = useClassifyScan();
  const giveFeedback = useFeedback();
  const [queue, dispatch] = useReducer(reduceScanQueue, EMPTY_SCAN_QUEUE);
  const { current, waiting } = queue;

  useFlightRefresh();
  useFocusEffect(useCallback(() => system.keepScreenAwake(), [system]));

  /** The one entry point for the camera and every reader. */
  function handleScan(text: string, source: Visit['source']) {
    const scan = classifyScan(text);
    if (scan.kind === 'empty') return;
    if (!hasSynced || listUndecided(queue).length > 0) giveFeedback('warning');
    if (hasSynced) dispatch({ type: 'scanned', scan, source });
  }

  function openManualEntry(draft: DocumentDraft = {}) {
    dispatch({ type: 'closed' });
    router.push({ pathname: '/manual-entry', params: toRouteParams(draft) });
  }

  /** Takes over a card or voucher that was scanned while the pass was on screen. */
  function enterCardOrVoucher(pass: AccessDocument) {
    const [next] = waiting;
    const draft = next?.scan.kind === 'incomplete' ? next.scan.draft : undefined;
    const scannedCard = draft?.docType === 'boardingPass' ? undefined : draft;
    if (next && scannedCard) dispatch({ type: 'removed', id: next.id });
    openManualEntry({ ...getCardDraft(pass), ...scannedCard });
  }

  const completeDraft = useEffectEvent(openManualEntry);
  useEffect(() => {
    if (current?.scan.kind === 'incomplete') completeDraft(current.scan.draft);
  }, [current]);

  const canAdvance = isFocused && current === null && waiting.length > 0;
  useEffect(() => {
    if (!canAdvance) return undefined;
    const timer = setTimeout(() => dispatch({ type: 'advanced' }), NEXT_RESULT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canAdvance]);

  return {
    isFocused,
    hasSynced,
    // A database restore discards the policy, and a verdict from part of it would be wrong.
    current: isFocused && hasSynced ? current : null,
    waitingCount: waiting.length,
    handleScan,
    openManualEntry,
    enterCardOrVoucher,
    closeResult: () => dispatch({ type: 'closed' }),
  };
}
