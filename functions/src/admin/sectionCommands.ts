import { randomUUID } from 'node:crypto';
import { AppError } from '@/domain/AppError';
import { normalizeForSearch } from '@/domain/text/search';
import { type DirectoryCommand, MAX_SECTION_COUNT } from '@/types/admin';
import type { WorkSection } from '@/types/directory';
import { buildSection } from '../directory/documentBuilders';
import {
  type CommandContext,
  type DirectoryUpdate,
  replaceById,
  requireSection,
  requireSite,
} from './commandContext';
import { readSiteUsage } from './siteUsage';

function assertUniqueSectionName(sections: WorkSection[], { id, name }: WorkSection): void {
  const duplicate = sections.find(
    (section) => section.id !== id && normalizeForSearch(section.name) === normalizeForSearch(name),
  );
  if (duplicate) throw new AppError('admin:duplicateSectionName', { name: duplicate.name });
}

export function createSection(
  { state }: CommandContext,
  { site_id, name }: DirectoryCommand<'create_section'>,
): DirectoryUpdate {
  const site = requireSite(state, site_id);
  if (state.sections.length >= MAX_SECTION_COUNT) {
    throw new AppError('admin:tooManySections', { limit: MAX_SECTION_COUNT });
  }
  const order = (state.sections.at(-1)?.order ?? -1) + 1;
  const section = buildSection(site, { id: randomUUID(), name, order });
  assertUniqueSectionName(state.sections, section);
  return { sections: [...state.sections, section], createdId: section.id };
}

export function renameSection(
  { state }: CommandContext,
  { site_id, section_id, name }: DirectoryCommand<'rename_section'>,
): DirectoryUpdate {
  const section = { ...requireSection(state, site_id, section_id), name };
  assertUniqueSectionName(state.sections, section);
  return { sections: replaceById(state.sections, section) };
}

/** A section that `section_ids` omits, such as one created concurrently, goes last. */
export function orderSections(
  { state }: CommandContext,
  { site_id, section_ids }: DirectoryCommand<'order_sections'>,
): DirectoryUpdate {
  const listedSections = section_ids.map((sectionId) => requireSection(state, site_id, sectionId));
  const sections = [...new Set([...listedSections, ...state.sections])];
  return { sections: sections.map((section, order) => ({ ...section, order })) };
}

export async function deleteSection(
  { transaction, caller, state }: CommandContext,
  { site_id, section_id, confirmed_record_count }: DirectoryCommand<'delete_section'>,
): Promise<DirectoryUpdate> {
  requireSection(state, site_id, section_id);
  const recordCount = (await readSiteUsage(transaction, caller, site_id)).record_counts[section_id];
  if (recordCount > confirmed_record_count) throw new AppError('admin:recordCountChanged', { recordCount });
  return {
    sections: state.sections.filter(({ id }) => id !== section_id),
    sectionAccess: state.sectionAccess.filter((grant) => grant.section_id !== section_id),
  };
}
