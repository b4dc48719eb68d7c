import { type ReactElement, useEffect, useState } from 'react';

import { App } from '@/app/App';
import type { FakeNotifier } from '@/dev/fakes/notifier';
import type { Services } from '@/lib/services';

import { isolateServices } from './isolate-services';
import { seedDemoData } from './seed-demo-data';

type DemoAppProps = {
  services: Services;
  /** Receives the demo's reminders. Without it, they are never displayed. */
  notifier?: FakeNotifier;
};

/** The app with the demo pets. Changes last until the next reload. */
export function DemoApp({ services, notifier }: DemoAppProps): ReactElement | null {
  const [demoServices, setDemoServices] = useState<Services | null>(null);

  useEffect(() => {
    const isolatedServices = { ...isolateServices(services), ...(notifier && { notifier }) };
    void seedDemoData(isolatedServices).then(() => setDemoServices(isolatedServices));
  }, [services, notifier]);

  return demoServices && <App services={demoServices} />;
}
