import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { DemoApp } from '@/dev/demo/DemoApp';
import { createEmitter } from '@/dev/fakes/emitter';

import { LinkNotice } from './LinkNotice';
import { createPreviewServices } from './preview-services';

const openedUrls = createEmitter<string>();
const services = createPreviewServices(openedUrls.emit);
const scenario =
  new URLSearchParams(window.location.search).get('scenario') ?? process.env.EXPO_PUBLIC_SCENARIO;

export function PreviewRoot(): ReactElement {
  return (
    <>
      {scenario === 'demo' ? <DemoApp services={services} /> : <App services={services} />}
      <LinkNotice openedUrls={openedUrls} />
    </>
  );
}
