import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { DemoApp } from '@/dev/demo/DemoApp';
import { createEmitter } from '@/dev/fakes/emitter';

import { addDeviceFailures } from './device-failures';
import { emulateFontScale } from './font-scale';
import { LinkNotice } from './LinkNotice';
import { NotificationTray } from './NotificationTray';
import { createPreviewServices } from './preview-services';

const openedUrls = createEmitter<string>();
const services = createPreviewServices(openedUrls.emit);
const searchParams = new URLSearchParams(window.location.search);
const scenario = searchParams.get('scenario') ?? process.env.EXPO_PUBLIC_SCENARIO;
const appServices = scenario === 'device-failures' ? addDeviceFailures(services) : services;

if (searchParams.has('fontScale')) emulateFontScale(Number(searchParams.get('fontScale')));

export function PreviewRoot(): ReactElement {
  return (
    <>
      {scenario === 'demo' ? (
        <DemoApp services={services} notifier={services.notifier} />
      ) : (
        <App services={appServices} />
      )}
      <NotificationTray notifier={services.notifier} />
      <LinkNotice openedUrls={openedUrls} />
    </>
  );
}
