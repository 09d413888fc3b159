import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

const ModalCountContext = createContext(0);
const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the open dialogs and sheets. It must be above every portal host. */
export function ModalCountProvider({ children }: PropsWithChildren) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <ModalCountContext value={modalCount}>{children}</ModalCountContext>
    </SetModalCountContext>
  );
}

/** Counts the calling component as an open modal while it is mounted. */
export function useModalRegistration(): void {
  const setModalCount = useContext(SetModalCountContext);
  useEffect(() => {
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [setModalCount]);
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** A portal shares the app's window, so a screen reader would otherwise reach what it covers. */
export function ModalBackground({ children }: PropsWithChildren) {
  const modalCount = useContext(ModalCountContext);
  const isHidden = useIsScreenReaderEnabled() && modalCount > 0;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
