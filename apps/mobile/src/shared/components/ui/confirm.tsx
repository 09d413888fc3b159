import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

type ConfirmOptions = {
  title: string;
  message: string;
  /** Shown below `message`, such as the figures behind the decision. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation('common');
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function settleRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          isVisible
          title={request.title}
          size="small"
          hasCloseButton={false}
          onClose={() => settleRequest(false)}
          footer={
            <>
              <Button
                variant="neutral"
                label={request.cancelLabel ?? t('actions.cancel')}
                onPress={() => settleRequest(false)}
                className="grow"
              />
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => settleRequest(true)}
                className="grow"
              />
            </>
          }
        >
          <Text color="muted">{request.message}</Text>
          {request.details}
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question in a dialog and resolves to the answer. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor.');
  return confirm;
}

/** Returns a function that resolves to true when the user agrees to lose unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('common');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}
