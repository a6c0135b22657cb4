import type { FixStatus } from '@/domain/gnss/gnssEpoch';
import type { GeographicPosition, PlanePosition } from '@/types/primitives';
import type { CorrectionMode } from '@/types/receiverProfile';

/** The tip of the pole in the site's zone. Without `h` the height of the ground stays the same. */
export type GroundPosition = PlanePosition & { h?: number };

/** The antenna's position exactly as GGA reports it. */
export type AntennaPosition = GeographicPosition & { ellipsoidalHeight: number };

export interface SimulatorSettings {
  fix: FixStatus;
  /** Replaces `fix` with Float for four seconds in ten, because the panel is out of reach during a measurement. */
  hasFloatPeriods: boolean;
  correctionAgeSeconds: number;
  /** In Fix, GST gives σlat 0.008, σlon 0.006 and σalt 0.015. */
  hasGst: boolean;
  /** Scatters the positions by a fraction of their σ. */
  hasNoise: boolean;
  /** Five decimals of a minute and one of a metre, as a u-blox sends by default. */
  hasLowResolution: boolean;
  /** `silent` keeps the link open; `off` closes it and refuses new ones. */
  output: 'on' | 'silent' | 'off';
  bluetooth: 'on' | 'off' | 'denied';
  /** Simulated seconds per real second. */
  timeScale: number;
  /** GGA sentences per simulated second. */
  ggaRateHz: number;
  /** The true antenna height in metres, whatever the user enters in the app. */
  poleHeight: number;
}

export const DEFAULT_SIMULATOR_SETTINGS: SimulatorSettings = {
  fix: 'fix',
  hasFloatPeriods: false,
  correctionAgeSeconds: 1.2,
  hasGst: true,
  hasNoise: true,
  hasLowResolution: false,
  output: 'on',
  bluetooth: 'on',
  timeScale: 1,
  ggaRateHz: 5,
  poleHeight: 2,
};

export interface SimulatorTestApi {
  connect(mode: CorrectionMode): Promise<void>;
  updateSettings(patch: Partial<SimulatorSettings>): void;
  moveTo(position: GroundPosition | AntennaPosition): void;
  replayLog(name: string, bytes: Uint8Array): void;
  getOpenStreamCount(): number;
}

declare global {
  /** Defined while a site is open. */
  var simulatorForTest: SimulatorTestApi | undefined;
  /** Set before the app starts, to run with the platform's transports alone. */
  var isSimulatorDisabledForTest: boolean | undefined;
}
