import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { getNow, useAppDispatch } from '@/store';

import type { ReaderSource } from '../components/reader-input';
import { describeTestRead, type TestRead } from './test-read';
import { useClassifyScan } from './use-classify-scan';

export type ReceivedRead = TestRead & { source: ReaderSource; receivedAt: Date };

export function useTestRead() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const classifyScan = useClassifyScan();
  const [read, setRead] = useState<ReceivedRead | null>(null);
  // Tabs stay mounted, and a customer's data must not outlast the test.
  if (read && !isFocused) setRead(null);

  function handleScan(text: string, source: ReaderSource) {
    const receivedAt = dispatch(getNow());
    setRead({ ...describeTestRead(text, classifyScan(text)), source, receivedAt });
  }

  return { read, isListening: isFocused, handleScan };
}
