import { type ReactElement, useEffect, useState } from 'react';
import { DevSettings } from 'react-native';

import { App } from '@/app/App';
import { createDeviceServices } from '@/lib/device/device-services';

import { DemoApp } from './demo/DemoApp';

const services = createDeviceServices();

export function PhoneRoot(): ReactElement {
  // Expo Go shows no custom dev menu items, so `npm run dev:demo` sets this variable.
  const [isDemo, setIsDemo] = useState(process.env.EXPO_PUBLIC_SCENARIO === 'demo');

  useEffect(() => {
    DevSettings.addMenuItem('Toggle demo pets', () => setIsDemo((wasDemo) => !wasDemo));
  }, []);

  return isDemo ? <DemoApp services={services} /> : <App services={services} />;
}
