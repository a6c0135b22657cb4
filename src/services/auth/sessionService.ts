import { AppError } from '@/domain/AppError';
import { FORMAT_VERSION } from '@/types/directory';
import { createEmitter } from '../observable';
import type { KeyValueStore } from '../storage/KeyValueStore';

export type Session =
  | { status: 'loading' | 'signed_out' }
  | {
      status: 'signed_in';
      memberId: string;
      /** Unless this is `valid`, the member works from the cache and nothing is sent. */
      credentialStatus: 'restoring' | 'valid' | 'lost';
    };

/** The part of Firebase Auth that a session needs. A uid is a member id. */
export interface CredentialProvider {
  /** First calls `listener` once the stored credentials are restored, which can take a minute. */
  subscribe(listener: (uid: string | null) => void): void;
  /** Resolves to the uid. */
  signIn(customToken: string): Promise<string>;
  signOut(): Promise<void>;
}

export interface SessionService {
  getSession(): Session;
  subscribe(listener: () => void): () => void;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Whether a request that is sent now is authenticated as `memberId`. */
  hasCredentials(memberId: string): boolean;
  /**
   * Resolves once `hasCredentials(memberId)` holds. Stays pending while the credentials are lost, and rejects
   * when `memberId` is not, or is no longer, the member of the session.
   */
  waitForCredentials(memberId: string): Promise<void>;
}

const MEMBER_ID_KEY = `v${FORMAT_VERSION}/session/member_id`;

/** The session is the member id in the app's own storage, so that opening the app never waits for a network. */
export function createSessionService(
  storage: KeyValueStore,
  credentials: CredentialProvider,
): SessionService {
  const { subscribe, emit } = createEmitter();
  let session: Session = { status: 'loading' };
  let credentialUid: string | null | undefined;
  let lastUpdate: Promise<unknown> = Promise.resolve();

  function buildSession(memberId: string | undefined): Session {
    if (memberId === undefined) return { status: 'signed_out' };
    if (credentialUid === undefined) return { status: 'signed_in', memberId, credentialStatus: 'restoring' };
    return { status: 'signed_in', memberId, credentialStatus: credentialUid === memberId ? 'valid' : 'lost' };
  }

  function getMemberId(): string | undefined {
    return session.status === 'signed_in' ? session.memberId : undefined;
  }

  /** Updates run one at a time, so that a slow read cannot undo a later sign-in or sign-out. */
  function updateSession(resolveMemberId: () => Promise<string | undefined>): Promise<void> {
    const update = lastUpdate.then(resolveMemberId).then((memberId) => {
      session = buildSession(memberId);
      emit();
    });
    lastUpdate = update.catch(() => undefined);
    return update;
  }

  function reloadSession(): void {
    void updateSession(() => storage.getMany([MEMBER_ID_KEY]).then(([memberId]) => memberId, getMemberId));
  }

  function hasCredentials(memberId: string): boolean {
    return getMemberId() === memberId && credentialUid === memberId;
  }

  function waitForUpdate(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  reloadSession();
  credentials.subscribe((uid) => {
    credentialUid = uid;
    // The stored member id tells a sign-out in another browser tab from a loss of the credentials.
    reloadSession();
  });

  return {
    getSession: () => session,
    subscribe,
    hasCredentials,
    async signInWithToken(customToken) {
      const memberId = await credentials.signIn(customToken);
      credentialUid = memberId;
      await updateSession(async () => {
        await storage.setMany([[MEMBER_ID_KEY, memberId]]).catch((cause: unknown) => {
          throw new AppError('common:saveFailed', {}, { cause });
        });
        return memberId;
      });
    },
    async signOut() {
      await updateSession(() => storage.removeMany([MEMBER_ID_KEY]).then(() => undefined));
      const removal = credentials.signOut();
      // The removal is queued behind the restoration, which a stalled connection blocks.
      if (credentialUid !== undefined) await removal;
    },
    async waitForCredentials(memberId) {
      while (!hasCredentials(memberId)) {
        if (session.status !== 'loading' && getMemberId() !== memberId) {
          throw new AppError('auth:signInRequired');
        }
        await waitForUpdate();
      }
    },
  };
}
