import type { Page } from 'playwright-core';
import { TOUCH_TARGET_SIZE } from '../../../app/constants/layout';

function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    (minSize) =>
      [
        ...document.querySelectorAll<HTMLElement>(
          '[role=button], [role=radio], [role=checkbox], [role=tab], [role=switch]',
        ),
      ]
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          (control) =>
            `target ${control.offsetWidth}×${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
        ),
    TOUCH_TARGET_SIZE,
  );
}

/** Finds text that is cut off by an ellipsis, and words in the Latin script that wrap in the middle. */
function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')].flatMap((element) => {
      const textNode = element.firstChild;
      if (!(textNode instanceof Text) || !element.checkVisibility({ opacityProperty: true })) return [];
      if (element.scrollWidth > element.clientWidth + 1) return [`truncated: ${textNode.data}`];
      // A longer word is a test input that is meant to wrap.
      return [...textNode.data.matchAll(/(?<![\p{sc=Latin}])\p{sc=Latin}{2,30}(?![\p{sc=Latin}])/gu)].flatMap(
        (match) => {
          const range = document.createRange();
          range.setStart(textNode, match.index);
          range.setEnd(textNode, match.index + match[0].length);
          const lineTops = new Set(
            [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => Math.round(top)),
          );
          return lineTops.size > 1 ? [`broken word: ${match[0]}`] : [];
        },
      );
    }),
  );
}

export async function auditLayout(page: Page): Promise<string[]> {
  return [...(await findSmallTargets(page)), ...(await findClippedText(page))];
}
