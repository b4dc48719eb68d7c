import { AppState } from 'react-native';

import type { AppLifecycle } from '@/lib/services';

export const deviceLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
