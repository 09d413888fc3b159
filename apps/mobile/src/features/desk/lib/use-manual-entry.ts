import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getLocalDate } from '@/domain/local-time';
import type { AccessDocument, DocumentDraft } from '@/domain/types';
import { useClassifyScan } from '@/features/readers/lib/use-classify-scan';
import { useUnsavedChangesGuard } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { selectPartners, useAppSelector, useLounge, useNow } from '@/store';

import { createManualEntrySchema } from './manual-entry-schema';
import {
  addPassDetails,
  BLANK_VALUES,
  getCardDraft,
  getTravellerDraft,
  type ManualEntryValues,
  parseRouteParams,
  toDocument,
  toFormValues,
} from './manual-entry-values';
import { useFeedback } from './use-feedback';

export function useManualEntry() {
  const { t } = useTranslation(['desk', 'common']);
  const initialDraft = parseRouteParams(useLocalSearchParams());
  const lounge = useLounge();
  const partners = useAppSelector(selectPartners);
  const today = getLocalDate(useNow().getTime(), lounge.timezone);
  const openTab = useOpenTab();
  const classifyScan = useClassifyScan();
  const giveFeedback = useFeedback();
  const showSnackbar = useSnackbar();
  const [document, setDocument] = useState<AccessDocument | null>(null);
  const [scannedPass, setScannedPass] = useState(initialDraft);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [hasIgnoredScan, setHasIgnoredScan] = useState(false);

  const form = useForm<ManualEntryValues>({
    resolver: zodResolver(createManualEntrySchema(t, partners)),
    defaultValues: {
      ...BLANK_VALUES,
      docType: 'boardingPass',
      flightDate: today,
      fromAirport: lounge.airportIata,
      ...toFormValues(initialDraft),
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  function fillIn(draft: DocumentDraft) {
    form.reset({ ...form.getValues(), ...toFormValues(draft) }, { keepDefaultValues: true });
  }

  /** A pass completes a card or voucher; any other document replaces the one in the form. */
  function fillInFromScan(scanned: DocumentDraft) {
    const isPass = scanned.docType === 'boardingPass';
    if (isPass && form.getValues('docType') !== 'boardingPass') fillIn(getTravellerDraft(scanned));
    else fillIn({ partnerId: '', cabin: '', tier: '', ...toFormValues(scanned) });
    if (isPass) setScannedPass(scanned);
    setIsCameraOpen(false);
    giveFeedback('success');
  }

  function handleScan(text: string) {
    const scan = classifyScan(text);
    if (scan.kind === 'empty') return;
    if (document) {
      giveFeedback('warning');
      setHasIgnoredScan(true);
    } else if (scan.kind === 'document' || scan.kind === 'incomplete') {
      fillInFromScan(scan.kind === 'document' ? scan.document : scan.draft);
    } else {
      giveFeedback('warning');
      showSnackbar({ message: t('unrecognised.title') });
    }
  }

  const submit = form.handleSubmit((values) => {
    Keyboard.dismiss();
    setHasIgnoredScan(false);
    setDocument(addPassDetails(toDocument(values, partners, today), scannedPass));
  });

  function handleNumberSubmit() {
    if (form.getValues('customerName') === '') form.setFocus('customerName');
    else void submit();
  }

  /** A wedge reader types into the name field while that field has the focus. */
  function handleNameSubmit() {
    const scan = classifyScan(form.getValues('customerName'));
    if (scan.kind === 'document') fillInFromScan(scan.document);
    else if (scan.kind === 'paymentCard') form.setValue('customerName', '');
    else if (form.getValues('docType') === 'boardingPass') form.setFocus('flightNo');
    else if (scan.kind === 'unrecognised') void submit();
  }

  return {
    form,
    today,
    document,
    hasIgnoredScan,
    isCameraOpen,
    setIsCameraOpen,
    handleScan,
    handleNumberSubmit,
    handleNameSubmit,
    submit,
    closeResult: () => setDocument(null),
    enterCardOrVoucher: (pass: AccessDocument) => {
      setDocument(null);
      fillIn({ ...getCardDraft(pass), tier: '' });
    },
    returnToDesk: () => {
      setDocument(null);
      allowLeaving();
      openTab('/desk');
    },
  };
}
