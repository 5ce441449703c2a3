import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs in the page. The body hides its overflow, so a scroll bar would never show what sticks out. */
function layoutFaults(): string[] {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (element: Element): boolean =>
    element.getBoundingClientRect().width > 1 &&
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const name = (element: Element): string =>
    element.ariaLabel || element.textContent.slice(0, 40) || element.outerHTML.slice(0, 80);
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const faults = [];

  for (const element of [...root.querySelectorAll('[dir=auto], input, [role]')].filter(shown)) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element)) faults.push(`sticks out: ${name(element)}`);
    const tappable = element.matches('[role=button], [role=tab], [role=radio], [role=checkbox], [role=link]');
    if (tappable && Math.min(width, height) < 43.5) faults.push(`under 44 points: ${name(element)}`);
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (!shown(node.parentElement)) continue;
    // An address may be longer than any line.
    for (const { 0: word, index } of /@|\.\w/.test(node.textContent) ? [] : node.textContent.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) faults.push(`broken in the middle: ${word}`);
    }
  }
  return [...new Set(faults)];
}

export async function faultsOf(page: Page): Promise<string[]> {
  // Legacy mode spares the blank page that axe otherwise opens to gather results from frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'], iframes: false });
  // The page behind a dialog is out of reach, and has a shot of its own.
  if (await page.getByRole('dialog').count()) axe.include('[role=dialog]');
  const grave = (await axe.analyze()).violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [...grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`), ...(await page.evaluate(layoutFaults))];
}
