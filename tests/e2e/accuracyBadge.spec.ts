import type { Page } from '@playwright/test';
import { checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';
import { installRenderTracker } from './support/renderTracker';
import { connectSimulator } from './support/simulator';

const COLORS = {
  Fix: 'rgb(0, 255, 108)',
  Float: 'rgb(250, 132, 0)',
  DGPS: 'rgb(255, 233, 77)',
  Single: 'rgb(255, 122, 112)',
  'No fix': 'rgb(180, 191, 197)',
};

async function expectFixStatus(page: Page, status: keyof typeof COLORS) {
  await expect(page.getByTestId('fix-status')).toContainText(status);
  await expect(page.getByTestId('fix-status')).toHaveCSS('background-color', COLORS[status]);
}

test('shows a Fix in green with its GST accuracy, in the lower right of every tab @acceptance-2', async ({
  openApp,
}) => {
  const page = await openApp('editor');
  const badge = page.getByTestId('accuracy-badge');
  await expectFixStatus(page, 'No fix');
  await getButton(page, 'Connect simulator').click();
  await expectFixStatus(page, 'Fix');
  await expect(badge).toContainText(/GST.*H 0\.010 m.*V 0\.015 m/);

  await getButton(page, 'Simulator').click();
  await page.getByRole('checkbox', { name: 'Send GST' }).click();
  for (const [status, sigmaH, sigmaV] of [
    ['Float', '0.100', '0.150'],
    ['DGPS', '0.500', '0.750'],
    ['Single', '2.100', '3.150'],
    ['Fix', '0.020', '0.030'],
  ] as const) {
    await page.getByRole('radio', { name: status, exact: true }).click();
    await expectFixStatus(page, status);
    await expect(badge).toContainText(`FQ est.H ${sigmaH} mV ${sigmaV} m`);
  }
  await checkScreen(page, 'simulator-panel');

  const viewport = page.viewportSize()!;
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    // A trial click fails when another element covers the badge.
    await badge.click({ trial: true });
    const { x, y, width } = (await badge.boundingBox())!;
    expect(viewport.width - x - width).toBeLessThan(16);
    expect(y).toBeGreaterThan(viewport.height * 0.8);
  }
});

/** Runs in the browser. Names the controls that show any part inside the rectangle of `badge`. */
function listOverlappingControls(badge: Element) {
  const { left, top, right, bottom } = badge.getBoundingClientRect();
  const names = new Set<string>();
  for (let x = left + 1; x < right; x += 4) {
    for (let y = top + 1; y < bottom; y += 4) {
      for (const element of document.elementsFromPoint(x, y)) {
        const control = element.closest(
          'button, a, input, textarea, iframe, [role=button], [role=tab], [role=radio]',
        );
        if (control && !badge.contains(control) && !control.contains(badge))
          names.add(control.ariaLabel ?? control.textContent);
      }
    }
  }
  return [...names];
}

test('shows the badge on all five tabs, where it overlaps no control', async ({ openApp }) => {
  const page = await openApp('manager');
  const badge = page.getByTestId('accuracy-badge');
  await expect(page.getByRole('tab')).toHaveText([/Map/, /Progress/, /Chat/, /Photos/, /3D/]);
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 768, height: 1024 },
    { width: 1440, height: 900 },
  ]) {
    await page.setViewportSize(viewport);
    for (const name of ['Map', 'Progress', 'Chat', 'Photos', '3D']) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
      await expect(badge).toBeInViewport({ ratio: 1 });
      await badge.click({ trial: true });
      expect(await badge.evaluate(listOverlappingControls), `${name} at ${viewport.width} px`).toEqual([]);
    }
  }
});

test('shows the badge on the site’s other screens while a receiver is in use', async ({ openApp }) => {
  const page = await openApp('editor', 'restoration');
  const badge = page.getByTestId('accuracy-badge').filter({ visible: true });
  await getButton(page, 'Add old plan').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await expect(badge).toHaveCount(0);
  await connectSimulator(page);
  await expect(badge).toContainText(/Fix.*GST.*H 0\.010 m/);
  const { x, y, width } = (await badge.boundingBox())!;
  const viewport = page.viewportSize()!;
  expect([x + width > viewport.width * 0.9, y > viewport.height * 0.8]).toEqual([true, true]);
  expect(await badge.evaluate(listOverlappingControls)).toEqual([]);
  await checkScreen(page, 'badge-page');
});

test('flags delayed corrections, counts stale ones as Single and greys a silent receiver @acceptance-3', async ({
  openApp,
}) => {
  const page = await openApp('editor');
  const simulator = await connectSimulator(page, { correctionAgeSeconds: 5, hasGst: false });
  const delay = page.getByTestId('correction-delay');
  await expect(delay).toBeHidden();
  await simulator.updateSettings({ correctionAgeSeconds: 8 });
  await expect(delay).toContainText('8s');
  await expectFixStatus(page, 'Fix');
  await simulator.updateSettings({ correctionAgeSeconds: 35 });
  await expect(delay).toContainText('35s');
  await expectFixStatus(page, 'Single');
  await checkScreen(page, 'badge-stale');
  await simulator.updateSettings({ output: 'silent' });
  await expectFixStatus(page, 'No fix');
});

test('disconnects the receiver when the site is left @acceptance-5', async ({ openApp }) => {
  const page = await openApp('editor');
  await connectSimulator(page);
  const simulatorHandle = await page.evaluateHandle(() => globalThis.simulatorForTest!);
  await getButton(page, 'Site list').click();
  await expect(getVisibleText(page, 'Receiver disconnected because the site was closed')).toBeVisible();
  expect(await simulatorHandle.evaluate((simulator) => simulator.getOpenStreamCount())).toBe(0);
  await getVisibleText(page, 'Test Site').click();
  await expect(page.getByTestId('receiver-button')).toHaveAccessibleName('Receiver: Disconnected');
  await expectFixStatus(page, 'No fix');
});

test('renders only the badge and the position at 20 Hz', async ({ page, openApp }) => {
  const tracker = await installRenderTracker(page);
  await openApp('editor');
  await connectSimulator(page, { ggaRateHz: 20, timeScale: 1, hasNoise: true });
  // Start-up renders, such as the first sync, fail the early attempts.
  await expect(async () => {
    await tracker.resetCounts();
    await expect.poll(async () => (await tracker.getCounts())['accuracy-badge'] ?? 0).toBeGreaterThan(100);
    expect(['accuracy-badge', 'fix-status', 'Follow my position']).toEqual(
      expect.arrayContaining(Object.keys(await tracker.getCounts())),
    );
  }).toPass({ timeout: 30_000 });
});
