import { type ReactElement, useEffect, useState } from 'react';

import { App } from '@/app/App';
import type { Services } from '@/lib/services';

import { isolateServices } from './isolate-services';
import { seedDemoData } from './seed-demo-data';

type DemoAppProps = { services: Services };

/** The app with the demo pets. Changes last until the next reload. */
export function DemoApp({ services }: DemoAppProps): ReactElement | null {
  const [demoServices, setDemoServices] = useState<Services | null>(null);

  useEffect(() => {
    const isolatedServices = isolateServices(services);
    void seedDemoData(isolatedServices).then(() => setDemoServices(isolatedServices));
  }, [services]);

  return demoServices && <App services={demoServices} />;
}
