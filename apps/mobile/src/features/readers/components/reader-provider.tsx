import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import { type DeviceInput, useSaveDeviceMutation } from '@/shared/api';
import { UnsupportedReaderError, usePlatform } from '@/shared/platform';
import {
  getNow,
  selectLounge,
  selectSettings,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
} from '@/store';

import { openReaderConnection, type ReaderConnection } from '../lib/reader-connection';
import {
  type BluetoothReader,
  type PairingFailure,
  ReaderContext,
  type ReaderStatus,
} from '../lib/reader-context';

const MAX_NAME_LENGTH = 100;

/** Holds the connection to this tablet's Bluetooth reader while a lounge is selected. */
export function ReaderProvider({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { bluetooth } = usePlatform();
  const [saveDevice] = useSaveDeviceMutation();
  const loungeId = useAppSelector((state) => selectLounge(state)?.id);
  const storedReader = useAppSelector((state) => selectSettings(state).pairedReader);
  const [candidate, setCandidate] = useState<DeviceInput | null>(null);
  const [pairingFailure, setPairingFailure] = useState<PairingFailure | null>(null);
  const [status, setStatus] = useState<ReaderStatus>('connecting');
  const [isReconnecting, setIsReconnecting] = useState(false);
  const [readListeners] = useState(() => new Set<(text: string) => void>());
  const connectionRef = useRef<ReaderConnection>(null);
  const device = storedReader ?? candidate;
  const activeBleId = loungeId ? device?.bleId : undefined;

  const recordConnectionChange = useEffectEvent((newStatus: ReaderStatus) => {
    if (!device || !loungeId) return;
    const deviceInput = { bleId: device.bleId, name: device.name };
    const lastSeen = dispatch(getNow()).toISOString();
    dispatch(settingsChanged({ pairedReader: { ...deviceInput, lastSeen } }));
    setCandidate(null);
    setStatus(newStatus);
    // The reader works without the server. After a failure, the next change registers it.
    void saveDevice({ loungeId, deviceInput });
  });

  const handleFailure = useEffectEvent((error: unknown) => {
    setStatus('disconnected');
    if (!candidate) return;
    const cause = error instanceof UnsupportedReaderError ? 'unsupported' : 'unreachable';
    setPairingFailure({ name: candidate.name, cause });
    setCandidate(null);
  });

  useEffect(() => {
    if (!activeBleId) return undefined;
    const connection = openReaderConnection(bluetooth, activeBleId, {
      onConnect: () => recordConnectionChange('connected'),
      onDisconnect: () => recordConnectionChange('disconnected'),
      onFailure: (error) => handleFailure(error),
      onRead: (text) => readListeners.forEach((listener) => listener(text)),
    });
    connectionRef.current = connection;
    return () => {
      connection.close();
      connectionRef.current = null;
      setStatus('connecting');
    };
  }, [activeBleId, bluetooth, readListeners]);

  const subscribeToReads = useCallback(
    (listener: (text: string) => void) => {
      readListeners.add(listener);
      return () => void readListeners.delete(listener);
    },
    [readListeners],
  );

  const reader: BluetoothReader = {
    pairedReader: storedReader && { ...storedReader, status },
    candidate,
    pairingFailure,
    isReconnecting,
    subscribeToReads,
    pairReader({ bleId, name }) {
      setPairingFailure(null);
      setCandidate({ bleId, name: name.slice(0, MAX_NAME_LENGTH) });
    },
    forgetReader: () => dispatch(settingsChanged({ pairedReader: null })),
    async reconnectReader() {
      setIsReconnecting(true);
      await connectionRef.current?.connect();
      setIsReconnecting(false);
    },
  };

  return <ReaderContext value={reader}>{children}</ReaderContext>;
}
