import { AppError } from '@/domain/AppError';
import type { DirectoryCommand, DirectoryCommandResult, InvitationRequest, SiteUsage } from '@/types/admin';
import type { CoreServices } from '../coreServices';
import { callFunction } from '../firebase/callFunction';

/** The admin's Cloud Functions. Their requests are never queued. */
export interface AdminApi {
  changeDirectory(command: DirectoryCommand): Promise<DirectoryCommandResult>;
  sendInvitation(request: InvitationRequest): Promise<void>;
  getSiteUsage(siteId: string): Promise<SiteUsage>;
}

export function createAdminApi({ firebase, network }: CoreServices): AdminApi {
  async function callAdminFunction<Output>(functionName: string, input: object): Promise<Output> {
    if (!network.isConnected()) throw new AppError('common:offline');
    return callFunction<Output>(firebase, functionName, input);
  }

  return {
    changeDirectory: (command) => callAdminFunction('changeDirectory', command),
    sendInvitation: (request) => callAdminFunction('sendInvitation', request),
    getSiteUsage: (siteId) => callAdminFunction('getSiteUsage', { site_id: siteId }),
  };
}
