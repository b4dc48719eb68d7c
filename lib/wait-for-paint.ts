/** Resolves after a pending render has been drawn, so a busy state shows before blocking work. */
export function waitForPaint(): Promise<void> {
  // The first callback runs before the next frame is drawn, and the second after it.
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}
