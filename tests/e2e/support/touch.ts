import type { Page } from '@playwright/test';

const STEP_COUNT = 8;

type Pixel = readonly [number, number];

/** Moves one finger along each path at the same time. Needs a context with `hasTouch`. */
export async function dragFingers(page: Page, paths: { start: Pixel; end: Pixel }[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = paths.map(({ start, end }, id) => {
      const [x, y] = start.map((value, axis) => value + ((end[axis] - value) * step) / STEP_COUNT);
      return { id, x, y };
    });
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
