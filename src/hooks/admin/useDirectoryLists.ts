import { compareNames, sortByName } from '@/domain/text/search';
import type { Member, Site, WorkSection } from '@/types/directory';
import { useDirectory } from '../directory/useDirectory';

/** The members who have not been removed, by name. */
export function useCurrentMembers(): Member[] {
  return useDirectory()
    .members.filter(({ removed_at }) => removed_at === null)
    .sort((left, right) => compareNames(left.display_name, right.display_name));
}

export function useSitesByName(): Site[] {
  return sortByName(useDirectory().sites);
}

export function useSiteSections(siteId: string): WorkSection[] {
  return useDirectory().sections.filter(({ site_id }) => site_id === siteId);
}
