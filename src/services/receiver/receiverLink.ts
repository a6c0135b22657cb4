import { AppError } from '@/domain/AppError';
import { createObservable, type Observable } from '../observable';
import { type ByteStream, openStream } from '../stream/byteStream';
import { createTimer } from '../timer';
import type { ReceiverTransport } from './ReceiverTransport';

export interface LinkState {
  /** `lost` is a link that ended without the user's action and is no longer retried. */
  status: 'disconnected' | 'connecting' | 'connected' | 'reconnecting' | 'lost';
  /** From 1, while reconnecting. */
  retryNumber?: number;
  error?: AppError;
}

interface LinkListener {
  onOpen(stream: ByteStream): void;
  onData(bytes: Uint8Array): void;
  onClose(): void;
}

interface ReceiverLink {
  state: Observable<LinkState>;
  connect(transport: ReceiverTransport, deviceId: string): void;
  disconnect(): void;
  setIsInBackground(isInBackground: boolean): void;
}

interface LinkTarget {
  transport: ReceiverTransport;
  deviceId: string;
}

/** The delay before each automatic attempt to restore a link. */
export const RETRY_DELAYS_MS = [2000, 5000, 10_000];
const BACKGROUND_TIMEOUT_MS = 10 * 60_000;
/** Bluetooth Classic and TCP do not always report a receiver that was switched off. */
const LINK_INACTIVITY_TIMEOUT_MS = 15_000;

/** The lifecycle of the connection to one receiver. */
export function createReceiverLink(listener: LinkListener): ReceiverLink {
  const state = createObservable<LinkState>({ status: 'disconnected' });
  const retryTimer = createTimer();
  const inactivityTimer = createTimer();
  const backgroundTimer = createTimer();
  let activeTarget: LinkTarget | undefined;
  let closeStream: (() => void) | undefined;
  let retryCount = 0;
  let lastDataAt = 0;
  let backgroundDeadline: number | undefined;

  function releaseStream(): void {
    retryTimer.stop();
    inactivityTimer.stop();
    closeStream?.();
    closeStream = undefined;
    listener.onClose();
  }

  function endLink(finalState: LinkState): void {
    activeTarget = undefined;
    releaseStream();
    state.setValue(finalState);
  }

  function handleFailure(target: LinkTarget, cause: unknown): void {
    const knownError = cause instanceof AppError ? cause : undefined;
    if (state.getValue().status === 'connecting') {
      const error = knownError ?? new AppError('receiver:connectFailed', {}, { cause });
      return endLink({ status: 'disconnected', error });
    }
    const error = knownError ?? new AppError('receiver:linkLost', {}, { cause });
    if (retryCount === RETRY_DELAYS_MS.length) return endLink({ status: 'lost', error });
    releaseStream();
    retryTimer.start(RETRY_DELAYS_MS[retryCount], () => void attemptConnection(target));
    retryCount += 1;
    state.setValue({ status: 'reconnecting', retryNumber: retryCount, error });
  }

  /** Data only updates `lastDataAt`, because restarting a timer for each 20-byte notification is costly. */
  function checkInactivity(target: LinkTarget): void {
    // A suspended app receives nothing, which says nothing about the link.
    const inactiveMs = backgroundDeadline === undefined ? performance.now() - lastDataAt : 0;
    if (inactiveMs >= LINK_INACTIVITY_TIMEOUT_MS) handleFailure(target, new AppError('receiver:noData'));
    else inactivityTimer.start(LINK_INACTIVITY_TIMEOUT_MS - inactiveMs, () => checkInactivity(target));
  }

  function endBackgroundLink(): void {
    if (activeTarget) endLink({ status: 'lost', error: new AppError('receiver:backgroundTimeout') });
  }

  /** Timers may not run in the background, so incoming data and the return to the app also check the clock. */
  function checkBackgroundDeadline(): void {
    if (backgroundDeadline !== undefined && Date.now() > backgroundDeadline) endBackgroundLink();
  }

  function openTarget(target: LinkTarget): void {
    closeStream = openStream(target.transport.createOpener(target.deviceId), {
      onOpen(stream) {
        lastDataAt = performance.now();
        checkInactivity(target);
        listener.onOpen(stream);
        state.setValue({ status: 'connected' });
      },
      onData(bytes) {
        checkBackgroundDeadline();
        if (activeTarget !== target) return;
        // Only data proves a link, so a receiver that connects and stays silent exhausts the retries.
        retryCount = 0;
        lastDataAt = performance.now();
        listener.onData(bytes);
      },
      onClose: (cause) => handleFailure(target, cause),
    });
  }

  async function attemptConnection(target: LinkTarget): Promise<void> {
    try {
      await target.transport.prepare?.();
      if (activeTarget === target) openTarget(target);
    } catch (cause) {
      if (activeTarget === target) handleFailure(target, cause);
    }
  }

  return {
    state,
    connect(transport, deviceId) {
      releaseStream();
      activeTarget = { transport, deviceId };
      retryCount = 0;
      state.setValue({ status: 'connecting' });
      void attemptConnection(activeTarget);
    },
    disconnect: () => endLink({ status: 'disconnected' }),
    setIsInBackground(isInBackground) {
      if (isInBackground === (backgroundDeadline !== undefined)) return;
      checkBackgroundDeadline();
      // The wall clock, unlike the monotonic one, advances while the phone sleeps.
      backgroundDeadline = isInBackground ? Date.now() + BACKGROUND_TIMEOUT_MS : undefined;
      lastDataAt = performance.now();
      if (isInBackground) backgroundTimer.start(BACKGROUND_TIMEOUT_MS, endBackgroundLink);
      else backgroundTimer.stop();
    },
  };
}
