import type { Page } from 'playwright-core';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';

/** Excludes inactive tabs and the screen behind a sheet. */
const NOT_HIDDEN = ':not([aria-hidden=true], [aria-hidden=true] *)';
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const CONTROL = `:is(input, textarea, ${CONTROL_ROLES.map((role) => `[role=${role}]`).join()})`;
/** React Native Web sets `dir` on each outermost `Text`. */
const TEXT = '[dir=auto]:not(input, textarea)';

// The `list…` functions that take `elements` run in the page, so they cannot call each other.

function listUnnamedControls(elements: HTMLElement[]): string[] {
  return elements
    .filter((element) => !/\w/.test(element.ariaLabel ?? element.textContent))
    .map((element) => `Unnamed control: ${element.outerHTML.slice(0, 200)}`);
}

function listSmallTargets(elements: HTMLElement[], minSize: number): string[] {
  return elements
    .filter((element) => element.checkVisibility())
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
    .map(
      (element) =>
        `Target of ${element.offsetWidth}×${element.offsetHeight}: ${element.ariaLabel ?? element.textContent}`,
    );
}

function listHorizontalOverflows(elements: HTMLElement[]): string[] {
  return elements
    .filter((element) => {
      const bounds = element.getBoundingClientRect();
      return bounds.left < -1 || bounds.right > document.body.clientWidth + 1;
    })
    .map((element) => `Horizontal overflow: ${element.ariaLabel ?? element.textContent}`);
}

function listBrokenWords(elements: HTMLElement[]): string[] {
  return elements
    .flatMap((element) => Array.from(element.childNodes))
    .flatMap((node) =>
      Array.from((node.nodeValue ?? '').matchAll(/[\wÀ-ÿœ]+/g)).filter((match) => {
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return new Set(Array.from(range.getClientRects(), (bounds) => bounds.top)).size > 1;
      }),
    )
    .map((match) => `Word broken across lines: ${match[0]}`);
}

/** Describes each layout defect of the frontmost screen or sheet. */
export async function listLayoutDefects(page: Page): Promise<string[]> {
  const locateElements = (selector: string) => page.locator(`#root :is(${selector})${NOT_HIDDEN}`);
  const defects = await Promise.all([
    locateElements(CONTROL).evaluateAll(listUnnamedControls),
    locateElements(CONTROL).evaluateAll(listSmallTargets, MIN_TOUCH_SIZE),
    locateElements(`${CONTROL}, ${TEXT}`).evaluateAll(listHorizontalOverflows),
    locateElements(`${TEXT}, span`).evaluateAll(listBrokenWords),
  ]);
  return defects.flat();
}

/** Lists each text of the frontmost screen or sheet that is clipped or ends in an ellipsis. */
export function listTruncatedTexts(page: Page): Promise<string[]> {
  return page
    .locator(`#root ${TEXT}${NOT_HIDDEN}`)
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight - element.clientHeight >=
              parseFloat(getComputedStyle(element).fontSize),
        )
        .map((element) => element.textContent),
    );
}
