import { useState } from 'react';

import { Chip } from '@/shared/components/ui';
import type { FakeBluetooth } from '@/testing/fake-bluetooth';

import type { StandInReader } from '../stand-in-reader';
import { PanelSection } from './panel-section';

type ReaderSectionProps = { reader: StandInReader; bluetooth: FakeBluetooth };

export function ReaderSection({ reader, bluetooth }: ReaderSectionProps) {
  const [isPowered, setIsPowered] = useState(reader.isPowered);
  const [isRadioOn, setIsRadioOn] = useState(() => bluetooth.getRadioState() === 'on');

  function togglePower() {
    reader.setPower(!isPowered);
    setIsPowered(!isPowered);
  }

  function toggleRadio() {
    bluetooth.setRadioState(isRadioOn ? 'off' : 'on');
    setIsRadioOn(!isRadioOn);
  }

  return (
    <PanelSection title="Bluetooth reader (once paired on Devices, it reads the documents above)">
      <Chip label="Reader on" isSelected={isPowered} onPress={togglePower} />
      <Chip label="Bluetooth on" isSelected={isRadioOn} onPress={toggleRadio} />
    </PanelSection>
  );
}
