import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from '@/shared/components/ui';

/**
 * Asks before the screen is left while `isDirty`. Call the returned function after a save, so
 * that the navigation that follows does not ask.
 */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeavingAllowed.current && !(await confirmDiscard())) return;
    // `dispatch` defaults `source` to this route, and a parent stack ignores an unknown source.
    navigation.dispatch({ source: undefined, ...data.action });
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
