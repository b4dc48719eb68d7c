import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { DemoApp } from '@/dev/demo/DemoApp';
import { createEmitter } from '@/dev/fakes/emitter';

import { LinkNotice } from './LinkNotice';
import { NotificationTray } from './NotificationTray';
import { createPreviewServices } from './preview-services';

const openedUrls = createEmitter<string>();
const services = createPreviewServices(openedUrls.emit);
const scenario =
  new URLSearchParams(window.location.search).get('scenario') ?? process.env.EXPO_PUBLIC_SCENARIO;

export function PreviewRoot(): ReactElement {
  return (
    <>
      {scenario === 'demo' ? (
        <DemoApp services={services} notifier={services.notifier} />
      ) : (
        <App services={services} />
      )}
      <NotificationTray notifier={services.notifier} />
      <LinkNotice openedUrls={openedUrls} />
    </>
  );
}
