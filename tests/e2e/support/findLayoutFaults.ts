/**
 * Runs in the page. Lists text that is cut off where no scrolling reveals it, and controls smaller than
 * `targetSize` pixels. With a dialog open, only the top dialog is inspected.
 */
export function findLayoutFaults(targetSize: number): string[] {
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX', tolerance: 1 },
    // A font's line box extends a few pixels beyond its glyphs.
    { start: 'top', end: 'bottom', overflow: 'overflowY', tolerance: 5 },
  ] as const;
  const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'menuitem', 'option', 'radio', 'switch', 'tab']
    .map((role) => `[role="${role}"]`)
    .concat('input', 'textarea')
    .join();

  function isTextClipped(element: Element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return AXES.some(({ start, end, overflow, tolerance }) => {
      let bounds = range.getBoundingClientRect();
      for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
        const overflowMode = getComputedStyle(ancestor)[overflow];
        if (overflowMode === 'visible') continue;
        const clip = ancestor.getBoundingClientRect();
        if (overflowMode !== 'hidden') bounds = clip;
        if (Math.max(clip[start] - bounds[start], bounds[end] - clip[end]) > tolerance) return true;
      }
      return false;
    });
  }

  function isPlaceholderClipped(input: HTMLInputElement) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.font = font;
    const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return input.value === '' && context.measureText(input.placeholder).width > contentWidth + 1;
  }

  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  for (const element of root.querySelectorAll('*')) {
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    if (element.closest('[aria-hidden="true"], svg')) continue;
    const label = element.getAttribute('aria-label') ?? element.textContent;
    const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
    if (hasText && !element.matches('textarea') && isTextClipped(element))
      faults.add(`clipped text: ${label}`);
    if (element instanceof HTMLInputElement && isPlaceholderClipped(element)) {
      faults.add(`clipped placeholder: ${element.placeholder}`);
    }
    const { width, height } = element.getBoundingClientRect();
    if (element.matches(CONTROL_SELECTOR) && Math.round(Math.min(width, height)) < targetSize) {
      faults.add(`target of ${Math.round(width)} × ${Math.round(height)} px: ${label}`);
    }
  }
  return [...faults];
}
