import type { Page } from 'playwright-core';

// A browser has no phone's text setting, so this takes each text style to the largest size that the app allows it.
const STYLES = [
  ['.text-xs', 12, 16, 2],
  ['.text-sm', 14, 20, 2],
  ['.text-base', 16, 24, 2],
  ['.text-lg', 18, 28, 2],
  ['.text-3xl', 30, 36, 2],
  ['[role=heading].text-lg', 18, 28, 1.5],
  ['[role=heading].text-2xl', 24, 32, 1.5],
  ['[role=tab] .text-xs', 12, 16, 1.4],
  ['[data-testid=crop-stage] .text-xs', 12, 16, 1.3],
  ['[role=timer] .text-3xl', 30, 36, 1.2],
  ['[role=timer] svg + div .text-xs', 12, 16, 1.2],
] as const;

export function enlargeType(page: Page) {
  const content = STYLES.map(
    ([selector, size, line, factor]) =>
      `${selector} { font-size: ${size * factor}px !important; line-height: ${line * factor}px !important; }`,
  );
  return page.addStyleTag({ content: content.join('\n') });
}

/** Runs in the page. Text is lost if it is cut off by something that does not scroll, or a word is split. */
export function findLostText(): string[] {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const lost: string[] = [];
  while (walker.nextNode()) {
    const text = walker.currentNode as Text;
    const element = text.parentElement!;
    if (element.closest('[aria-hidden=true]')) continue;
    const range = new Range();
    for (const { 0: word, index } of text.data.matchAll(/\p{L}+/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) lost.push(`split: ${word}`);
    }
    let box = element.getBoundingClientRect();
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(outer);
      const bounds = outer.getBoundingClientRect();
      const cutsSides = overflowX !== 'visible' && (box.left < bounds.left - 1 || box.right > bounds.right + 1);
      const cutsEnds = overflowY !== 'visible' && (box.top < bounds.top - 1 || box.bottom > bounds.bottom + 1);
      if ((cutsSides && overflowX !== 'auto') || (cutsEnds && overflowY !== 'auto')) lost.push(`cut: ${text.data}`);
      // What scrolls can be brought into view, as long as the scrolling view is itself in view.
      if (cutsSides || cutsEnds) box = bounds;
    }
  }
  return [...new Set(lost)];
}
