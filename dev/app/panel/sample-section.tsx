import { useState } from 'react';

import { Chip } from '@/shared/components/ui';
import { selectLounge, useAppSelector } from '@/store';

import { type SampleDocument, useDevResource } from './dev-api';
import { PanelSection } from './panel-section';

type SampleSectionProps = {
  apiUrl: string;
  /** Returns false when nothing is scanning. */
  presentScan: (text: string) => boolean;
  onPresented: () => void;
};

export function SampleSection({ apiUrl, presentScan, onPresented }: SampleSectionProps) {
  const airport = useAppSelector(selectLounge)?.airportIata ?? '';
  const samples = useDevResource<SampleDocument[]>(
    `${apiUrl}/dev/sample-documents?airport=${airport}`,
  );
  const [scanError, setScanError] = useState<string>();

  function presentSample({ text }: SampleDocument) {
    if (presentScan(text)) onPresented();
    else setScanError('Nothing is scanning. Open Front Desk with the camera on.');
  }

  return (
    <PanelSection title="Present a document" error={samples.error ?? scanError}>
      {samples.value?.map((sample) => (
        <Chip key={sample.label} label={sample.label} onPress={() => presentSample(sample)} />
      ))}
    </PanelSection>
  );
}
