import type { Page } from 'playwright-core';

interface TextLine {
  text: string;
  /** Red, green and blue, 0 to 255. */
  color: number[];
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns each line of text that is fully in view, on top and opaque. Icons are left out. */
export function findVisibleTextLines(page: Page): Promise<TextLine[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('#root *, [role=dialog] *')].flatMap((element) => {
      const textNode = [...element.childNodes].find(
        (node) => node instanceof Text && node.data.trim() !== '',
      );
      const style = getComputedStyle(element);
      const isExempt = style.fontFamily.includes('ionicons') || element.closest('[aria-disabled=true]');
      if (
        !textNode ||
        isExempt ||
        element.tagName === 'TEXTAREA' ||
        !element.checkVisibility({ opacityProperty: true })
      )
        return [];

      const range = document.createRange();
      range.selectNodeContents(textNode);
      return [...range.getClientRects()]
        .filter(({ left, right, top, bottom }) =>
          [left + 1, right - 1].every((x) =>
            [top + 3, bottom - 3].every((y) => document.elementFromPoint(x, y) === element),
          ),
        )
        .map(({ left, top, width, height }) => ({
          text: textNode.textContent ?? '',
          color: (style.color.match(/\d+/g) ?? []).slice(0, 3).map(Number),
          left,
          top,
          width,
          height,
        }));
    }),
  );
}
