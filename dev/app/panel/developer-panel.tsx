import Wrench from 'lucide-react-native/icons/wrench';
import { type PropsWithChildren, useState } from 'react';
import { Pressable } from 'react-native';

import { Dialog, Icon } from '@/shared/components/ui';

import { FaultSection } from './fault-section';
import { LoginSection } from './login-section';
import { MailSection } from './mail-section';
import { SampleSection } from './sample-section';

type DeveloperPanelProps = PropsWithChildren<{
  apiUrl: string;
  presentScan: (text: string) => boolean;
}>;

/** Collapsed, it is a tab within the screen's right gutter. `children` are further sections. */
export function DeveloperPanel({ apiUrl, presentScan, children }: DeveloperPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/3 h-20 w-4 items-center justify-center rounded-l-lg bg-ink active:opacity-60"
      >
        <Icon icon={Wrench} color="screen" size={12} />
      </Pressable>
      <Dialog isVisible={isOpen} title="Developer panel" size="large" onClose={closePanel}>
        <LoginSection apiUrl={apiUrl} onSignedIn={closePanel} />
        <SampleSection apiUrl={apiUrl} presentScan={presentScan} onPresented={closePanel} />
        {children}
        <FaultSection apiUrl={apiUrl} />
        <MailSection apiUrl={apiUrl} />
      </Dialog>
    </>
  );
}
