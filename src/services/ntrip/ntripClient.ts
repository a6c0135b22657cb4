import { AppError } from '@/domain/AppError';
import { formatGga } from '@/domain/gnss/ggaFormat';
import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import type { CasterAccount, NtripVersion } from '@/domain/ntrip/ntripRequest';
import { createRtcmFramer } from '@/domain/ntrip/rtcmFramer';
import { createTimer } from '../timer';
import {
  type CasterRequest,
  isPossibleVersionMismatch,
  type NtripDependencies,
  openCasterRequest,
} from './casterRequest';

export interface NtripState {
  /** `stopped` follows a wrong password: casters block a client that keeps repeating one. */
  status: 'connecting' | 'waiting' | 'streaming' | 'retrying' | 'stopped';
  error?: AppError;
}

interface NtripClientOptions {
  account: CasterAccount;
  mountpoint: string;
  /** Whole RTCM 3 frames with a valid CRC. */
  onFrames: (frames: Uint8Array[]) => void;
  onStateChange: (state: NtripState) => void;
}

interface NtripClient {
  /** Uploads the rover's position as GGA, without which a VRS sends nothing. */
  sendPosition(epoch: GnssEpoch): void;
  stop(): void;
}

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A caster that drops each connection sooner than this still gets the full backoff. */
const STABLE_CONNECTION_MS = 30_000;

/** Receives one mountpoint's corrections until it is stopped, reconnecting with exponential backoff. */
export function startNtripClient(
  dependencies: NtripDependencies,
  { account, mountpoint, onFrames, onStateChange }: NtripClientOptions,
): NtripClient {
  const retryTimer = createTimer();
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let version: NtripVersion = 2;
  let isVersionAccepted = false;
  let request: CasterRequest;

  function handleError(error: AppError): void {
    if (error.code === 'receiver:wrongPassword') return onStateChange({ status: 'stopped', error });
    if (!isVersionAccepted && isPossibleVersionMismatch(error)) version = version === 2 ? 1 : 2;
    retryTimer.start(retryDelayMs, connect);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    onStateChange({ status: 'retrying', error });
  }

  function connect(): void {
    const readFrames = createRtcmFramer();
    let firstFrameAt: number | undefined;
    retryTimer.stop();
    request = openCasterRequest(dependencies, {
      account,
      mountpoint,
      version,
      onContent(content) {
        // A version 1 caster answers an unknown mountpoint with its source table.
        if (content === 'source_table') throw new AppError('receiver:unknownMountpoint');
        isVersionAccepted = true;
        onStateChange({ status: 'waiting' });
      },
      onBody(bytes) {
        const frames = readFrames(bytes);
        if (frames.length === 0) return;
        request.restartInactivityTimer();
        if (firstFrameAt === undefined) onStateChange({ status: 'streaming' });
        firstFrameAt ??= Date.now();
        if (Date.now() - firstFrameAt >= STABLE_CONNECTION_MS) retryDelayMs = INITIAL_RETRY_DELAY_MS;
        onFrames(frames);
      },
      onError: handleError,
    });
  }

  const unsubscribeFromNetwork = dependencies.network.subscribe((isConnected) => {
    if (isConnected && retryTimer.isPending()) retryTimer.start(INITIAL_RETRY_DELAY_MS, connect);
  });
  onStateChange({ status: 'connecting' });
  connect();

  return {
    sendPosition(epoch) {
      if (epoch.position) request.send(new TextEncoder().encode(`${formatGga(epoch)}\r\n`));
    },
    stop() {
      unsubscribeFromNetwork();
      retryTimer.stop();
      request.close();
    },
  };
}
