import { createContext, type PropsWithChildren, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Snackbar } from 'react-native-paper';

import { useVoiceOverAnnouncement } from '@/shared/lib/use-voice-over-announcement';
import { radii } from '@/shared/theme';

const DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;
/** Clears the tab bar and the footers of forms, so that Undo never covers a button. */
const BOTTOM_CLEARANCE = 96;

type SnackbarOptions = { message: string; onUndo?: () => void };
type ShowSnackbar = (options: SnackbarOptions) => void;
type SnackbarControls = { showSnackbar: ShowSnackbar; dismissSnackbar: () => void };

const SnackbarContext = createContext<SnackbarControls | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation('common');
  const [notice, setNotice] = useState<(SnackbarOptions & { id: number }) | null>(null);
  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar: (options) =>
        setNotice((previous) => ({ ...options, id: (previous?.id ?? 0) + 1 })),
      dismissSnackbar: () => setNotice(null),
    }),
    [],
  );
  useVoiceOverAnnouncement(notice?.message);

  return (
    <SnackbarContext value={controls}>
      {children}
      {notice && (
        <Snackbar
          // A new key restarts the timer when one notice replaces another.
          key={notice.id}
          visible
          duration={notice.onUndo ? UNDO_DURATION_MS : DURATION_MS}
          action={notice.onUndo && { label: t('actions.undo'), onPress: notice.onUndo }}
          onDismiss={() => setNotice((current) => (current === notice ? null : current))}
          wrapperStyle={{ bottom: BOTTOM_CLEARANCE, maxWidth: 480, alignSelf: 'center' }}
          elevation={0}
          style={{ borderRadius: radii.input, marginHorizontal: 16, paddingVertical: 2 }}
        >
          {notice.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

function useSnackbarControls(): SnackbarControls {
  const controls = useContext(SnackbarContext);
  if (!controls) throw new Error('The snackbar hooks require a SnackbarProvider ancestor.');
  return controls;
}

export function useSnackbar(): ShowSnackbar {
  return useSnackbarControls().showSnackbar;
}

export function useDismissSnackbar(): () => void {
  return useSnackbarControls().dismissSnackbar;
}
