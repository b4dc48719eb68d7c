import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmation } from './useConfirmation';

/**
 * Asks before a dirty form is left by any means, the Android back button and the iOS swipe
 * included. Returns a function that disables the guard, to be called once the form is saved.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { confirmDiscard } = useConfirmation();
  const isEnabledRef = useRef(true);

  usePreventRemove(isDirty, ({ data }) => {
    confirmDiscard(isEnabledRef.current, () => navigation.dispatch(data.action));
  });

  return () => {
    isEnabledRef.current = false;
  };
}
