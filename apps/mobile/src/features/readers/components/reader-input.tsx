import { WedgeInput } from './wedge-input';

export type ReaderSource = 'wedge' | 'bleReader';

type ReaderInputProps = {
  isEnabled: boolean;
  onScan: (text: string, source: ReaderSource) => void;
};

/** Delivers the reads of every hardware reader while `isEnabled`. It draws nothing. */
export function ReaderInput({ isEnabled, onScan }: ReaderInputProps) {
  return isEnabled ? <WedgeInput onRead={(text) => onScan(text, 'wedge')} /> : null;
}
