import { AppError } from '@/domain/AppError';
import { buildNtripRequest, type CasterAccount, type NtripVersion } from '@/domain/ntrip/ntripRequest';
import { createNtripResponseParser, type NtripResponseListener } from '@/domain/ntrip/ntripResponse';
import type { NetworkMonitor } from '../network/networkMonitor';
import { type ByteStream, openStream, type SocketFactory } from '../stream/byteStream';
import { createTimer } from '../timer';

export interface NtripDependencies {
  socketFactory: SocketFactory;
  network: NetworkMonitor;
}

interface CasterRequestOptions extends NtripResponseListener {
  account: CasterAccount;
  mountpoint: string;
  version: NtripVersion;
  /** The request has ended. An error that another listener throws also arrives here. */
  onError: (error: AppError) => void;
}

export interface CasterRequest {
  /** Does nothing unless the socket is open. */
  send(bytes: Uint8Array): void;
  /** The request fails unless this is called within each CASTER_INACTIVITY_TIMEOUT_MS. */
  restartInactivityTimer(): void;
  close(): void;
}

const CASTER_INACTIVITY_TIMEOUT_MS = 20_000;

/** One connection to a caster. */
export function openCasterRequest(
  { socketFactory, network }: NtripDependencies,
  { account, mountpoint, version, onContent, onBody, onError }: CasterRequestOptions,
): CasterRequest {
  const pushResponseBytes = createNtripResponseParser({ onContent, onBody });
  const inactivityTimer = createTimer();
  let socket: ByteStream | undefined;

  const closeSocket = openStream(socketFactory(account), {
    onOpen(stream) {
      socket = stream;
      restartInactivityTimer();
      send(buildNtripRequest(account, mountpoint, version));
    },
    onData(bytes) {
      try {
        pushResponseBytes(bytes);
      } catch (cause) {
        failRequest(
          cause instanceof AppError ? cause : new AppError('receiver:invalidResponse', {}, { cause }),
        );
      }
    },
    onClose: (cause) =>
      failConnection(
        socket
          ? new AppError('receiver:casterClosed', {}, { cause })
          : new AppError(
              'receiver:casterUnreachable',
              { address: `${account.host}:${account.port}` },
              { cause },
            ),
      ),
  });

  function close(): void {
    inactivityTimer.stop();
    closeSocket();
  }

  function failRequest(error: AppError): void {
    close();
    onError(error);
  }

  function failConnection(error: AppError): void {
    failRequest(network.isConnected() ? error : new AppError('receiver:noNetwork', {}, { cause: error }));
  }

  function restartInactivityTimer(): void {
    inactivityTimer.start(CASTER_INACTIVITY_TIMEOUT_MS, () =>
      failConnection(new AppError('receiver:casterSilent')),
    );
  }

  function send(bytes: Uint8Array): void {
    // The socket reports a failed write again through its close event.
    socket?.write(bytes).catch(() => undefined);
  }

  return { send, restartInactivityTimer, close };
}

/** Whether the caster may have failed the request only because of its NTRIP version. */
export function isPossibleVersionMismatch({ code }: AppError): boolean {
  return ['receiver:casterRefused', 'receiver:invalidResponse', 'receiver:casterClosed'].includes(code);
}
