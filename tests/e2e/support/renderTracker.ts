import type { Page } from '@playwright/test';

interface Fiber {
  flags: number;
  stateNode: unknown;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

declare global {
  var renderCountsForTest: Record<string, number>;
}

/** Counts component renders through React's DevTools hook, by the nearest test id or label. */
export async function installRenderTracker(page: Page) {
  await page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;

    function findElement(fiber: Fiber | null): Element | undefined {
      if (!fiber) return undefined;
      return fiber.stateNode instanceof Element
        ? fiber.stateNode
        : (findElement(fiber.child) ?? findElement(fiber.sibling));
    }

    function countRenders(fiber: Fiber) {
      const element = fiber.flags & PERFORMED_WORK_FLAG ? findElement(fiber.child) : undefined;
      if (element) {
        const region = element.closest('[data-testid], [aria-label]');
        const name = region?.getAttribute('data-testid') ?? region?.ariaLabel ?? 'root';
        globalThis.renderCountsForTest[name] = (globalThis.renderCountsForTest[name] ?? 0) + 1;
      }
      if (fiber.child === fiber.alternate?.child) return;
      for (let child = fiber.child; child; child = child.sibling) countRenders(child);
    }

    Object.assign(globalThis, {
      renderCountsForTest: {},
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) => countRenders(root.current),
      },
    });
  });
  return {
    resetCounts: () => page.evaluate(() => void (globalThis.renderCountsForTest = {})),
    getCounts: () => page.evaluate(() => globalThis.renderCountsForTest),
  };
}
