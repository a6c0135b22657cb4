import {
  type DirectoryCommand,
  type DirectoryCommandResult,
  directoryCommandSchema,
  type DirectoryCommandType,
} from '@/types/admin';
import { readDirectory } from '../directory/readDirectory';
import { writeDirectory } from '../directory/writeDirectory';
import { defineCallable, firestore } from '../shared';
import type { CommandContext, DirectoryUpdate } from './commandContext';
import { createMember, removeMember, renameMember, setAdmin, setRole } from './memberCommands';
import { assertAdmin, requireAdmin } from './requireAdmin';
import { createSection, deleteSection, orderSections, renameSection } from './sectionCommands';
import { createSite, deleteSite, updateSite } from './siteCommands';

type CommandHandler<Type extends DirectoryCommandType> = (
  context: CommandContext,
  command: DirectoryCommand<Type>,
) => DirectoryUpdate | Promise<DirectoryUpdate>;

const HANDLERS: { [Type in DirectoryCommandType]: CommandHandler<Type> } = {
  create_site: createSite,
  update_site: updateSite,
  delete_site: deleteSite,
  create_section: createSection,
  rename_section: renameSection,
  order_sections: orderSections,
  delete_section: deleteSection,
  set_role: setRole,
  create_member: createMember,
  rename_member: renameMember,
  set_admin: setAdmin,
  remove_member: removeMember,
};

function selectSiteIds(command: DirectoryCommand): string[] | 'all' {
  switch (command.type) {
    case 'create_site':
      return 'source_site_id' in command.sections ? [command.sections.source_site_id] : [];
    case 'create_member':
      return command.is_admin ? 'all' : [];
    case 'rename_member':
      return [];
    case 'set_admin':
    case 'remove_member':
      return 'all';
    default:
      return [command.site_id];
  }
}

/** Applies one admin command and rewrites the affected `member_roles` in the same transaction. */
export const changeDirectory = defineCallable(
  directoryCommandSchema,
  async (command, request): Promise<DirectoryCommandResult> => {
    const { id: callerId, org_id } = await requireAdmin(request);
    const handleCommand = HANDLERS[command.type] as CommandHandler<DirectoryCommandType>;
    return firestore.runTransaction(async (transaction) => {
      const state = await readDirectory(transaction, org_id, selectSiteIds(command));
      // A concurrent command may have demoted the caller.
      const caller = state.memberRoles.find(({ id }) => id === callerId);
      assertAdmin(caller);
      const { createdId = null, ...update } = await handleCommand({ transaction, caller, state }, command);
      writeDirectory(transaction, state, { ...state, ...update });
      return { created_id: createdId };
    });
  },
);
