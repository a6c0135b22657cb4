import type { DirectoryCommand, DirectoryCommandResult, InvitationRequest, SiteUsage } from '@/types/admin';
import { callFunction } from '../firebase/callFunction';
import type { FirebaseConnection } from '../firebase/firebaseConnection';

/** The admin's Cloud Functions. Their requests are never queued. */
export interface AdminApi {
  changeDirectory(command: DirectoryCommand): Promise<DirectoryCommandResult>;
  sendInvitation(request: InvitationRequest): Promise<void>;
  getSiteUsage(siteId: string): Promise<SiteUsage>;
}

export function createAdminApi(firebase: FirebaseConnection): AdminApi {
  return {
    changeDirectory: (command) => callFunction(firebase, 'changeDirectory', command),
    sendInvitation: (request) => callFunction(firebase, 'sendInvitation', request),
    getSiteUsage: (siteId) => callFunction(firebase, 'getSiteUsage', { site_id: siteId }),
  };
}
