import { randomUUID } from 'node:crypto';
import { AppError } from '@/domain/AppError';
import type { DirectoryCommand } from '@/types/admin';
import type { Site, WorkSection } from '@/types/directory';
import { buildSection, buildSite } from '../directory/documentBuilders';
import { firestore } from '../shared';
import { type CommandContext, type DirectoryUpdate, replaceById, requireSite } from './commandContext';
import { copyProcesses } from './copyProcesses';
import { readSiteUsage } from './siteUsage';

/** This also stops a repeated request from creating a second site. */
async function assertUniqueSiteName({ transaction }: CommandContext, { org_id, name }: Site): Promise<void> {
  const sites = firestore.collection(`orgs/${org_id}/sites`);
  const duplicates = await transaction.get(sites.where('name', '==', name).where('deleted_at', '==', null));
  if (!duplicates.empty) throw new AppError('admin:duplicateSiteName', { name });
}

async function copySections(context: CommandContext, source: Site, target: Site): Promise<WorkSection[]> {
  const sourceSections = context.state.sections;
  const sections = sourceSections.map(({ name }, order) =>
    buildSection(target, { id: randomUUID(), name, order }),
  );
  const sectionIdPairs = [[null, null], ...sections.map(({ id }, index) => [sourceSections[index].id, id])];
  await copyProcesses(
    context,
    sectionIdPairs.map(([sourceSectionId, targetSectionId]) => ({
      source: { site_id: source.id, section_id: sourceSectionId },
      target: { site_id: target.id, section_id: targetSectionId },
    })),
  );
  return sections;
}

export async function createSite(
  context: CommandContext,
  { name, plane_zone, sections }: DirectoryCommand<'create_site'>,
): Promise<DirectoryUpdate> {
  const { state, caller } = context;
  const site = buildSite({ id: randomUUID(), org_id: caller.org_id, name, plane_zone });
  await assertUniqueSiteName(context, site);
  const newSections =
    'source_site_id' in sections
      ? await copySections(context, requireSite(state, sections.source_site_id), site)
      : [buildSection(site, { id: randomUUID(), name: sections.section_name, order: 0 })];
  return { sites: [...state.sites, site], sections: [...state.sections, ...newSections], createdId: site.id };
}

export async function updateSite(
  context: CommandContext,
  { site_id, name, plane_zone }: DirectoryCommand<'update_site'>,
): Promise<DirectoryUpdate> {
  const { transaction, caller, state } = context;
  const storedSite = requireSite(state, site_id);
  const site = { ...storedSite, name, plane_zone };
  if (name !== storedSite.name) await assertUniqueSiteName(context, site);
  if (
    plane_zone !== storedSite.plane_zone &&
    (await readSiteUsage(transaction, caller, site_id)).is_zone_locked
  ) {
    throw new AppError('admin:zoneLocked');
  }
  return { sites: replaceById(state.sites, site) };
}

export function deleteSite(
  { state }: CommandContext,
  { site_id }: DirectoryCommand<'delete_site'>,
): DirectoryUpdate {
  return { sites: replaceById(state.sites, { ...requireSite(state, site_id), deleted_at: Date.now() }) };
}
