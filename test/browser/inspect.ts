import type { Page } from 'playwright-core';

/** Text that runs off the screen, or that had to be broken in the middle of a word. */
export function clippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clipped: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement?.closest('[role="toolbar"], script')) continue;
      for (const word of (node.textContent ?? '').matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const boxes = [...range.getClientRects()].filter(box => box.width > 0);
        const isBroken = new Set(boxes.map(box => Math.round(box.top))).size > 1;
        const isAnAddress = node.textContent?.includes('https://');
        const runsOff = boxes.some(
          box => box.left < 0 || box.right > document.body.clientWidth - 8,
        );
        if ((isBroken && !isAnAddress) || runsOff) clipped.push(word[0]);
      }
    }
    return clipped;
  });
}

/** Controls that have no name, or that are under 48 points on a side. */
export function faultyControls(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.body.querySelectorAll<HTMLElement>('button, input, textarea, [tabindex="0"]')]
      .filter(control => control.offsetHeight > 0)
      .filter(control => {
        const hasRole = control.role !== null || control.matches('button, input, textarea');
        const isLargeEnough = control.offsetWidth >= 48 && control.offsetHeight >= 48;
        return !hasRole || !control.ariaLabel || !isLargeEnough;
      })
      .map(control => control.ariaLabel ?? control.outerHTML.slice(0, 80)),
  );
}

/**
 * Does `look` with text enlarged as a phone would at 200%. A browser has no such setting, so this
 * repeats the limit in the app's Text component. Icons keep their size, as on a phone.
 */
export async function withDoubledText(page: Page, look: () => Promise<unknown>): Promise<void> {
  const originals = await page.evaluateHandle(() => {
    const texts = [...document.body.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')]
      .filter(element => getComputedStyle(element).fontFamily.includes('Plex'))
      .map(element => ({
        element,
        fontSize: element.style.fontSize,
        lineHeight: element.style.lineHeight,
      }));
    for (const { element } of texts) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(2, Math.max(1, 36 / parseFloat(fontSize)));
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return texts;
  });
  await look();
  await originals.evaluate(texts =>
    texts.forEach(({ element, ...style }) => Object.assign(element.style, style)),
  );
}
