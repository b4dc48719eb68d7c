import escapeRegExp from 'lodash/escapeRegExp';
import type { Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

export type PageActions = {
  /** Presses the first visible control whose name is `label`, or `label` followed by its value. */
  pressControl: (label: string, role?: Role) => Promise<void>;
  /** Presses the first visible button that contains `text`. */
  pressRow: (text: string) => Promise<void>;
  fillField: (label: string, text: string) => Promise<void>;
};

export function createPageActions(page: Page): PageActions {
  return {
    pressControl: (label, role = 'button') =>
      page
        .getByRole(role, {
          name: new RegExp(`^${escapeRegExp(label).replace(/\s/g, '\\s')}(\\s?[,:]|$)`),
        })
        .first()
        .click(),
    pressRow: (text) => page.getByRole('button').filter({ hasText: text }).first().click(),
    fillField: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
  };
}
