import { useEffect, useEffectEvent } from 'react';

import { splitScans } from '@/domain/scan-text';

import { useBluetoothReader } from '../lib/reader-context';
import { WedgeInput } from './wedge-input';

export type ReaderSource = 'wedge' | 'bleReader';

type ReaderInputProps = {
  isEnabled: boolean;
  onScan: (text: string, source: ReaderSource) => void;
};

/** Delivers the reads of every hardware reader while `isEnabled`. It draws nothing. */
export function ReaderInput({ isEnabled, onScan }: ReaderInputProps) {
  const { subscribeToReads } = useBluetoothReader();

  function deliverRead(text: string, source: ReaderSource) {
    splitScans(text).forEach((scanText) => onScan(scanText, source));
  }
  const deliverBluetoothRead = useEffectEvent((text: string) => deliverRead(text, 'bleReader'));

  useEffect(
    () => (isEnabled ? subscribeToReads((text) => deliverBluetoothRead(text)) : undefined),
    [isEnabled, subscribeToReads],
  );

  return isEnabled ? <WedgeInput onRead={(text) => deliverRead(text, 'wedge')} /> : null;
}
