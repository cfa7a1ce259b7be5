// Playwright runs each function in the browser, so none can use a value from outside itself.

/** Describes each focusable element that has no role, no label, or a side under `minSize`. */
export function findFaultyControls(minSize: number): string[] {
  const controls = [...document.querySelectorAll<HTMLElement>('[tabindex="0"], input, textarea')];
  return controls
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const { offsetWidth, offsetHeight, ariaLabel, role } = control;
      const hasRole = role !== null || control.matches('input, textarea');
      const faults = [
        !hasRole && 'has no role',
        !ariaLabel && 'has no label',
        Math.min(offsetWidth, offsetHeight) < minSize && `is ${offsetWidth} × ${offsetHeight}`,
      ];
      const name = ariaLabel ?? control.outerHTML.slice(0, 200);
      return faults.filter((fault) => fault !== false).map((fault) => `${name} ${fault}`);
    });
}

/** Returns each text that an ancestor clips or that leaves the window, unless scrolling reveals it. */
export function findClippedTexts(): string[] {
  const TOLERANCE = 1;
  // A font's line box is taller than its glyphs, and may exceed a tight line height.
  const LINE_BOX_OVERHANG = 0.15;
  const clippedTexts: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    let ancestor = textNode.parentElement;
    if (!ancestor?.checkVisibility()) {
      continue;
    }
    const range = document.createRange();
    range.selectNodeContents(textNode);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    const overhang = LINE_BOX_OVERHANG * parseFloat(getComputedStyle(ancestor).fontSize);
    let isScrollableX = false;
    let isScrollableY = false;

    for (; ancestor !== null; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const bounds = ancestor.getBoundingClientRect();
      isScrollableX ||= overflowX === 'auto';
      isScrollableY ||= overflowY === 'auto';
      const excessX = Math.max(bounds.left - left, right - bounds.right);
      const excessY = Math.max(bounds.top - top, bottom - bounds.bottom) - overhang;
      if (
        (/hidden|clip/.test(overflowX) && !isScrollableX && excessX > TOLERANCE) ||
        (/hidden|clip/.test(overflowY) && !isScrollableY && excessY > TOLERANCE)
      ) {
        clippedTexts.push(String(textNode.textContent));
        break;
      }
    }
  }
  return clippedTexts;
}
