import { AppError } from '@/domain/AppError';
import { createCorrectionSourceTracker } from '@/domain/gnss/correctionSource';
import { isSameDevice } from '@/domain/gnss/receiverProfiles';
import type { Satellite } from '@/domain/gnss/satellites';
import type { CasterAccount } from '@/domain/ntrip/ntripRequest';
import type { ReceiverProfile } from '@/types/receiverProfile';
import type { NtripDependencies } from '../ntrip/casterRequest';
import { fetchSourceTable } from '../ntrip/fetchSourceTable';
import { type NtripState, startNtripClient } from '../ntrip/ntripClient';
import { createObservable, type Observable } from '../observable';
import type { ByteStream } from '../stream/byteStream';
import { createCorrectionWriter } from './correctionWriter';
import { createRawLog, type RawLog } from './rawLog';
import { createReceiverLink, type LinkState } from './receiverLink';
import type { ReceiverTransport } from './ReceiverTransport';
import { createSolutionFeed, type SolutionSource } from './solutionFeed';

export interface ReceiverService extends SolutionSource {
  /** Empty where the platform cannot reach a receiver. */
  transports: ReceiverTransport[];
  /** Of the latest connection or attempt. */
  profile: Observable<ReceiverProfile | undefined>;
  linkState: Observable<LinkState>;
  /** Undefined unless a receiver in NTRIP mode is connected. */
  ntripState: Observable<NtripState | undefined>;
  /** The receiver refuses the corrections that are written to it. */
  hasWriteFailure: Observable<boolean>;
  rawLog: RawLog;
  /** Failures appear in `linkState`. For the connected device this keeps the link and restarts the corrections. */
  connect(profile: ReceiverProfile, password: string): void;
  /** Repeats the latest `connect`. */
  reconnect: () => void;
  /** Keeps the raw log, so that it can be shared afterwards. */
  disconnect: () => void;
  /** Disconnects and discards the profile, its password and the raw log. */
  forgetProfile(): void;
  /** `connect` does nothing while no site is open, and closing the site calls `forgetProfile`. */
  setIsSiteOpen(isSiteOpen: boolean): void;
  setIsInBackground(isInBackground: boolean): void;
  getSatellites: () => Satellite[];
  /** Since the corrections last started. */
  getCorrectionByteCount: () => number;
  fetchSourceTable(account: CasterAccount): Promise<string>;
}

/** Joins the link, the decoder and the NTRIP client. `ntrip` is absent where the platform has no sockets. */
export function createReceiverService(
  transports: ReceiverTransport[],
  ntrip: NtripDependencies | undefined,
): ReceiverService {
  const sourceTracker = createCorrectionSourceTracker();
  const feed = createSolutionFeed((epoch) => sourceTracker.verifyEpoch(epoch, Date.now()));
  const rawLog = createRawLog();
  const activeProfile = createObservable<ReceiverProfile | undefined>(undefined);
  const ntripState = createObservable<NtripState | undefined>(undefined);
  const hasWriteFailure = createObservable(false);
  let isSiteOpen = false;
  let activePassword = '';
  let receiverStream: ByteStream | undefined;
  let stopCorrections: (() => void) | undefined;
  let correctionByteCount = 0;

  function restartCorrections(): void {
    stopCorrections?.();
    stopCorrections = undefined;
    correctionByteCount = 0;
    ntripState.setValue(undefined);
    hasWriteFailure.setValue(false);

    const profile = activeProfile.getValue();
    if (!ntrip || !receiverStream || profile?.mode !== 'ntrip') return;
    const writer = createCorrectionWriter(receiverStream, (error) => {
      if (error === undefined) sourceTracker.recordWrite(Date.now());
      hasWriteFailure.setValue(error !== undefined);
    });
    const client = startNtripClient(ntrip, {
      account: { host: profile.ntrip_host, port: profile.port, user: profile.user, password: activePassword },
      mountpoint: profile.mountpoint,
      onStateChange: ntripState.setValue,
      onFrames(frames) {
        correctionByteCount += frames.reduce((length, frame) => length + frame.length, 0);
        writer.enqueueFrames(frames);
      },
    });
    const unsubscribeFromEpochs = feed.subscribeToEpochs(client.sendPosition);
    stopCorrections = () => {
      unsubscribeFromEpochs();
      client.stop();
      writer.stop();
    };
  }

  const link = createReceiverLink({
    onOpen(stream) {
      receiverStream = stream;
      restartCorrections();
    },
    onData(bytes) {
      rawLog.append(bytes);
      feed.pushBytes(bytes);
    },
    onClose() {
      receiverStream = undefined;
      restartCorrections();
      feed.reset();
    },
  });

  function connect(profile: ReceiverProfile, password: string): void {
    if (!isSiteOpen) return;
    const transport = transports.find(({ id }) => id === profile.transport_id);
    if (!transport) throw new AppError('receiver:needsPhoneApp');
    const isActiveDevice = isSameDevice(profile, activeProfile.getValue());
    if (!isActiveDevice) {
      // The previous receiver's solution must not be read with this profile's coordinate epoch.
      feed.reset();
      rawLog.clear();
    }
    sourceTracker.selectProfile(profile);
    activePassword = password;
    activeProfile.setValue(profile);
    if (isActiveDevice && receiverStream) restartCorrections();
    else link.connect(transport, profile.device_id);
  }

  function forgetProfile(): void {
    link.disconnect();
    rawLog.clear();
    activePassword = '';
    activeProfile.setValue(undefined);
  }

  return {
    transports,
    profile: activeProfile,
    linkState: link.state,
    ntripState,
    hasWriteFailure,
    rawLog,
    getSolution: feed.getSolution,
    subscribe: feed.subscribe,
    subscribeToEpochs: feed.subscribeToEpochs,
    getSatellites: feed.getSatellites,
    getCorrectionByteCount: () => correctionByteCount,
    setIsInBackground: link.setIsInBackground,
    connect,
    reconnect() {
      const profile = activeProfile.getValue();
      if (profile) connect(profile, activePassword);
    },
    disconnect: link.disconnect,
    forgetProfile,
    setIsSiteOpen(nextIsSiteOpen) {
      isSiteOpen = nextIsSiteOpen;
      if (!isSiteOpen) forgetProfile();
    },
    fetchSourceTable: (account) =>
      ntrip ? fetchSourceTable(ntrip, account) : Promise.reject(new AppError('receiver:needsPhoneApp')),
  };
}
