import type { CoreServices } from '../coreServices';
import { createTabCoordinator } from '../storage/platformTabs';
import type { SyncServices } from '../sync/syncServices';
import { MessageOutbox } from './MessageOutbox';

export interface ChatServices {
  messageOutbox: MessageOutbox;
}

export function createChatServices({ storage, outboxes }: CoreServices & SyncServices): ChatServices {
  const messageOutbox = new MessageOutbox(storage, createTabCoordinator());
  outboxes.register(messageOutbox);
  return { messageOutbox };
}
