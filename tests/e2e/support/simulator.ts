import { expect, type Page } from '@playwright/test';
import type {
  AntennaPosition,
  GroundPosition,
  SimulatorSettings,
} from '../../../dev/receiver/simulatorSettings';
import type { CorrectionMode } from '../../../src/types/receiverProfile';

type Position = GroundPosition | AntennaPosition;

/** Exact positions, and ten epochs in a second. The pole is 2.000 m, and the receiver starts in Fix with GST. */
const TEST_SETTINGS: Partial<SimulatorSettings> = { hasNoise: false, timeScale: 10, ggaRateHz: 1 };

/** Controls the simulator of the open site without connecting to it. A page load resets the simulator. */
export async function getSimulator(page: Page) {
  await page.waitForFunction(() => globalThis.simulatorForTest !== undefined);
  const updateSettings = (patch: Partial<SimulatorSettings>) =>
    page.evaluate((settings) => globalThis.simulatorForTest!.updateSettings(settings), patch);
  return {
    updateSettings,
    setFix: (fix: SimulatorSettings['fix']) => updateSettings({ fix }),
    moveTo: (position: Position) =>
      page.evaluate((target) => globalThis.simulatorForTest!.moveTo(target), position),
    replayLog: (bytes: Uint8Array) =>
      page.evaluate(
        (text) =>
          globalThis.simulatorForTest!.replayLog(
            'log',
            Uint8Array.from(text, (character) => character.charCodeAt(0)),
          ),
        Buffer.from(bytes).toString('latin1'),
      ),
  };
}

/**
 * Connects the simulated receiver in the open site and waits for its first solution. The default position is X 0, Y 0,
 * H 20. The mode `clas` gives current-epoch coordinates, and the others reference-epoch ones.
 */
export async function connectSimulator(
  page: Page,
  {
    position,
    mode = 'internal',
    ...settings
  }: Partial<SimulatorSettings> & { position?: Position; mode?: CorrectionMode } = {},
) {
  const simulator = await getSimulator(page);
  await simulator.updateSettings({ ...TEST_SETTINGS, ...settings });
  if (position) await simulator.moveTo(position);
  await page.evaluate((correctionMode) => globalThis.simulatorForTest!.connect(correctionMode), mode);
  if (settings.fix !== 'none')
    await expect(page.getByTestId('accuracy-badge').first()).toContainText(/GST|FQ/);
  return simulator;
}
