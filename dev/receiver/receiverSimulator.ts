import { AppError } from '@/domain/AppError';
import type { GeoidModel } from '@/domain/geodesy/geoid';
import { projectToGeographic } from '@/domain/geodesy/planeProjection';
import { createObservable, type Observable } from '@/services/observable';
import type { ReceiverTransport } from '@/services/receiver/ReceiverTransport';
import { runOnAbort, type StreamOpener } from '@/services/stream/byteStream';
import { createTimer } from '@/services/timer';
import type { ReceiverDevice } from '@/types/receiverProfile';
import { buildSolutionBytes } from './simulatedSentences';
import {
  type AntennaPosition,
  DEFAULT_SIMULATOR_SETTINGS,
  type GroundPosition,
  type SimulatorSettings,
  type SimulatorTestApi,
} from './simulatorSettings';
import { splitLogBySecond } from './splitLogBySecond';

interface SimulatedSite {
  id: string;
  planeZone: number;
  origin: Required<GroundPosition>;
  loadGeoid: () => Promise<GeoidModel>;
}

export interface ReceiverSimulator extends Omit<SimulatorTestApi, 'connect'> {
  transport: ReceiverTransport;
  settings: Observable<SimulatorSettings>;
  /** The name of the log that is replayed, in a loop, in place of the generated sentences. */
  logName: Observable<string | undefined>;
  /** Moves to the site's origin, unless the receiver is already on that site. */
  enterSite(site: SimulatedSite): void;
  /** Like `moveTo`, but passes through the positions on the way. */
  walkTo(position: GroundPosition): void;
  stopReplay(): void;
}

export const SIMULATED_DEVICE: ReceiverDevice = {
  transport_id: 'simulator',
  device_id: 'SIM-0001',
  name: 'RTK Simulator',
};

const WALK_DURATION_MS = 800;
/** Bluetooth LE at an MTU of 185, so that sentences arrive split as they do on an iPhone. */
const PACKET_LENGTH = 182;

export function createReceiverSimulator(): ReceiverSimulator {
  const settings = createObservable(DEFAULT_SIMULATOR_SETTINGS);
  const logName = createObservable<string | undefined>(undefined);
  let site: SimulatedSite | undefined;
  let ground = { x: 0, y: 0, h: 0 };
  let walk = { start: ground, startedAt: 0 };
  let fixedAntenna: AntennaPosition | undefined;
  let replay: { parts: Uint8Array[]; nextIndex: number } | undefined;
  let timestamp = 0;
  let openStreamCount = 0;

  const getStepMs = (): number => (replay ? 1000 : 1000 / settings.getValue().ggaRateHz);

  function computeAntennaPosition(planeZone: number, geoid: GeoidModel): AntennaPosition {
    const remainingFraction = Math.max(0, 1 - (Date.now() - walk.startedAt) / WALK_DURATION_MS);
    const [x, y, h] = (['x', 'y', 'h'] as const).map(
      (axis) => ground[axis] + (walk.start[axis] - ground[axis]) * remainingFraction,
    );
    const position = projectToGeographic(planeZone, { x, y });
    const geoidHeight = geoid.getGeoidHeight(position) ?? 0;
    return { ...position, ellipsoidalHeight: h + geoidHeight + settings.getValue().poleHeight };
  }

  function readNextBytes(planeZone: number, geoid: GeoidModel): Uint8Array {
    if (replay) return replay.parts[replay.nextIndex++ % replay.parts.length];
    // Whole seconds carry GST and GSV, so a late timer catches up with the clock only at one of them.
    const nextTimestamp = (Math.floor(timestamp / getStepMs()) + 1) * getStepMs();
    timestamp = Math.max(nextTimestamp, Math.floor(Date.now() / 1000) * 1000);
    const antenna = fixedAntenna ?? computeAntennaPosition(planeZone, geoid);
    return buildSolutionBytes(settings.getValue(), antenna, timestamp);
  }

  const openStream: StreamOpener = async (listener, signal) => {
    if (!site || settings.getValue().output === 'off') throw new Error('The simulated receiver is off');
    const { planeZone, loadGeoid } = site;
    const geoid = await loadGeoid();
    const timer = createTimer();

    function emitSolution(): void {
      const { output, bluetooth, timeScale } = settings.getValue();
      if (output === 'off' || bluetooth !== 'on') return listener.onClose();
      timer.start(getStepMs() / timeScale, emitSolution);
      if (output === 'silent') return;
      const bytes = readNextBytes(planeZone, geoid);
      for (let offset = 0; offset < bytes.length; offset += PACKET_LENGTH) {
        listener.onData(bytes.subarray(offset, offset + PACKET_LENGTH));
      }
    }

    timer.start(0, emitSolution);
    openStreamCount += 1;
    runOnAbort(signal, () => {
      timer.stop();
      openStreamCount -= 1;
    });
    return { maxWriteLength: PACKET_LENGTH, write: () => Promise.resolve() };
  };

  function stopReplay(): void {
    replay = undefined;
    logName.setValue(undefined);
  }

  function moveTo(position: GroundPosition | AntennaPosition): void {
    stopReplay();
    walk = { start: ground, startedAt: 0 };
    fixedAntenna = 'ellipsoidalHeight' in position ? position : undefined;
    if ('x' in position) ground = { x: position.x, y: position.y, h: position.h ?? ground.h };
  }

  return {
    settings,
    logName,
    moveTo,
    stopReplay,
    getOpenStreamCount: () => openStreamCount,
    updateSettings: (patch) => settings.setValue({ ...settings.getValue(), ...patch }),
    walkTo(position) {
      moveTo(position);
      walk.startedAt = Date.now();
    },
    enterSite(nextSite) {
      if (nextSite.id !== site?.id) moveTo(nextSite.origin);
      site = nextSite;
    },
    replayLog(name, bytes) {
      replay = { parts: splitLogBySecond(bytes), nextIndex: 0 };
      logName.setValue(name);
    },
    transport: {
      id: SIMULATED_DEVICE.transport_id,
      label: 'Simulator',
      async prepare() {
        const { bluetooth } = settings.getValue();
        if (bluetooth === 'denied') throw new AppError('receiver:bluetoothDenied');
        if (bluetooth === 'off') throw new AppError('receiver:bluetoothOff');
      },
      async scanDevices(onDevice) {
        if (settings.getValue().output !== 'off') onDevice(SIMULATED_DEVICE);
      },
      createOpener: () => openStream,
    },
  };
}
