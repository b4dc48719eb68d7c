import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { PageActions } from '../browser/page-actions';
import type { PageOptions } from '../browser/preview-browser';

export type FlowContext = PageActions & {
  page: Page;
  /** Translates into the language of the variant being captured. */
  t: TFunction;
  /** Captures the viewport. */
  captureViewport: (name: string) => Promise<void>;
  /** Captures the screen at the full height of its scrolling content. */
  captureScreen: (name: string) => Promise<void>;
};

/** A sequence of user actions and screen captures. */
export type Flow = {
  name: string;
  pageOptions?: PageOptions;
  /** Matches the console errors that the flow causes on purpose. */
  expectedConsoleError?: RegExp;
  run(context: FlowContext): Promise<void>;
};
