import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { Emitter } from '@/dev/fakes/emitter';

type LinkNoticeProps = { openedUrls: Emitter<string> };

/** Shows the URL that a phone would open. As a popover, it closes on Escape or an outside click. */
export function LinkNotice({ openedUrls }: LinkNoticeProps): ReactElement {
  const popoverRef = useRef<HTMLDivElement>(null);
  const [url, setUrl] = useState('');

  useEffect(
    () =>
      openedUrls.subscribe((openedUrl) => {
        setUrl(openedUrl);
        popoverRef.current?.showPopover();
      }),
    [openedUrls],
  );

  return (
    <div
      ref={popoverRef}
      className="link-notice"
      popover="auto"
      role="status"
      aria-label="A phone would open"
    >
      <strong>A phone would open</strong>
      <p>{decodeURIComponent(url)}</p>
    </div>
  );
}
