import { v4 as createUuid } from 'uuid';
import { AppError } from '@/domain/AppError';
import type { Directory } from '@/types/directory';
import type { ClockReading } from '@/types/sync';
import type { AuthServices } from '../auth/authServices';
import type { CoreServices } from '../coreServices';
import { createObservable, type Observable } from '../observable';
import type { TabCoordinator } from '../storage/TabCoordinator';
import { buildRemovedDirectory, DirectoryCache, isMemberRemoved, mergeDirectory } from './DirectoryCache';
import { createFirestoreBackend } from './firestoreBackend';
import { keepSubscribed } from './keepSubscribed';
import { MemberSession } from './MemberSession';
import type { OutboxRegistry } from './outboxes';
import { prefetchSites } from './prefetchSites';
import { type DirectoryObserver, watchDirectory } from './watchDirectory';

export type SessionServices = CoreServices &
  AuthServices & { tabs: TabCoordinator; outboxes: OutboxRegistry };

/** The latest directory from the server; `removed` when the member has no roles document. */
type ServerDirectory = Observable<Directory | 'removed' | undefined>;

function createClock(): () => ClockReading {
  const clock_id = createUuid();
  return () => ({ timestamp: Date.now(), monotonic: { clock_id, elapsed_ms: performance.now() } });
}

function waitForDirectory(serverDirectory: ServerDirectory): Promise<Directory> {
  return new Promise((resolve, reject) => {
    serverDirectory.subscribe(() => {
      const directory = serverDirectory.getValue();
      if (directory === 'removed') reject(new AppError('sync:memberRemoved'));
      else if (directory) resolve(directory);
    });
  });
}

/** Applies each new directory: stores it, and purges the caches of whatever it no longer grants. */
function followDirectory(
  session: MemberSession,
  serverDirectory: ServerDirectory,
  { storage, outboxes }: SessionServices,
  signal: AbortSignal,
): void {
  const writer = session.createLoop(async () => {
    const directory = session.directory.getValue();
    const { roles } = directory;
    const isRemoved = isMemberRemoved(directory);
    await Promise.all([
      new DirectoryCache(storage, roles.id).writeDirectory(directory),
      session.replica.purgeRevokedScopes(),
      isRemoved && session.replica.purgeAllScopes(),
      outboxes.purgeCaches(roles.id, isRemoved ? undefined : roles),
    ]);
  }, signal);
  const updateDirectory = (): void => {
    const previous = session.directory.getValue();
    const latest = serverDirectory.getValue() ?? previous;
    const next = latest === 'removed' ? buildRemovedDirectory(previous, Date.now()) : latest;
    session.directory.setValue(mergeDirectory(previous, next));
  };
  serverDirectory.subscribe(updateDirectory);
  updateDirectory();
  session.directory.subscribe(writer.requestRun);
  writer.requestRun();
}

function followConnection(
  session: MemberSession,
  isReachable: Observable<boolean | undefined>,
  { network }: SessionServices,
  signal: AbortSignal,
): void {
  // The latest event decides: a server that answers outweighs a link that is reported as down.
  const updateConnection = (isConnected: boolean): void => {
    const isOffline = !isConnected || isReachable.getValue() === false;
    session.connection.setValue(isOffline ? 'offline' : isReachable.getValue() ? 'online' : 'connecting');
  };
  isReachable.subscribe((value) => {
    updateConnection(value === true);
    if (value) session.runLoops();
  });
  const handleLinkChange = (isConnected: boolean): void => {
    updateConnection(isConnected);
    if (isConnected) void session.requestSync();
  };
  keepSubscribed(() => network.subscribe(handleLinkChange), signal);
  updateConnection(isReachable.getValue() ?? network.isConnected());
}

/** Firebase Auth can block for a minute on a stalled connection, before Firestore is asked anything. */
const CONNECT_TIMEOUT_MS = 10_000;

/** Opens from the cached directory at once; only the first sign-in on a device waits for the server. */
export async function openMemberSession(
  services: SessionServices,
  memberId: string,
  signal: AbortSignal,
): Promise<MemberSession> {
  const { firebase, storage, tabs, auth } = services;
  const cachedDirectory = await new DirectoryCache(storage, memberId).readDirectory();
  const waitForCredentials = (): Promise<unknown> => auth.waitForCredentials(memberId);
  const serverDirectory = createObservable<Directory | 'removed' | undefined>(undefined);
  const isReachable = createObservable<boolean | undefined>(undefined);
  const timer = setTimeout(() => isReachable.setValue(isReachable.getValue() ?? false), CONNECT_TIMEOUT_MS);
  signal.addEventListener('abort', () => clearTimeout(timer));
  const observer: DirectoryObserver = {
    onDirectory: (directory) => serverDirectory.setValue(directory ?? 'removed'),
    onConnectionChange: (value) => isReachable.setValue(value),
  };
  waitForCredentials().then(
    () => watchDirectory(firebase.firestore, memberId, observer, signal),
    () => isReachable.setValue(false),
  );

  const directory = cachedDirectory ?? (await waitForDirectory(serverDirectory));
  const session = new MemberSession(directory, {
    storage,
    tabs,
    backend: createFirestoreBackend(firebase, directory.roles),
    waitForCredentials,
    readClock: createClock(),
    createId: () => createUuid(),
  });
  await session.startSending(signal);
  followDirectory(session, serverDirectory, services, signal);
  followConnection(session, isReachable, services, signal);
  await prefetchSites(session, signal);
  return session;
}
