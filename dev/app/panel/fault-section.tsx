import { Chip } from '@/shared/components/ui';

import { type Faults, useDevResource } from './dev-api';
import { PanelSection } from './panel-section';

type FaultSwitch = { label: string; isOn: boolean; toggled: Partial<Faults> };

function listSwitches({ delayMs, offline, refusalStatus, dropResponse }: Faults): FaultSwitch[] {
  return [
    { label: 'Delay 3 s', isOn: delayMs > 0, toggled: { delayMs: delayMs > 0 ? 0 : 3000 } },
    { label: 'Offline', isOn: offline, toggled: { offline: !offline } },
    {
      label: 'Refuse with 503',
      isOn: refusalStatus !== null,
      toggled: { refusalStatus: refusalStatus === null ? 503 : null },
    },
    { label: 'Drop responses', isOn: dropResponse, toggled: { dropResponse: !dropResponse } },
  ];
}

export function FaultSection({ apiUrl }: { apiUrl: string }) {
  const { value: faults, error, saveValue } = useDevResource<Faults>(`${apiUrl}/dev/faults`);

  return (
    <PanelSection title="Server faults" error={error}>
      {faults &&
        listSwitches(faults).map(({ label, isOn, toggled }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={isOn}
            onPress={() => saveValue({ ...faults, ...toggled })}
          />
        ))}
    </PanelSection>
  );
}
