import { useEffect } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Returns to the parent screen once the record that this screen shows is deleted. */
export function useReturnWhenMissing(isMissing: boolean): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (isMissing) navigation.goBack();
  }, [isMissing, navigation]);
}
