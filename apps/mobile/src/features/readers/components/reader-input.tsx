import { useEffect, useEffectEvent } from 'react';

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
  const deliverBluetoothRead = useEffectEvent((text: string) => onScan(text, 'bleReader'));

  useEffect(
    () => (isEnabled ? subscribeToReads((text) => deliverBluetoothRead(text)) : undefined),
    [isEnabled, subscribeToReads],
  );

  return isEnabled ? <WedgeInput onRead={(text) => onScan(text, 'wedge')} /> : null;
}
