import { createContext } from 'react';
import type { Role, Site, WorkSection } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import { useRequiredContext } from '../useRequiredContext';

/** The open site and its selected section. The site's screens are mounted only while both exist. */
export interface OpenSite {
  site: Site;
  /** The sections that the member may see, in order. */
  sections: WorkSection[];
  section: WorkSection;
  sectionScope: RecordScope;
  siteScope: RecordScope;
  sectionRole: Role;
  /** The highest of the member's section roles. */
  siteRole: Role;
  canEditSection: boolean;
  canEditSite: boolean;
  selectSection: (sectionId: string) => void;
}

export const OpenSiteContext = createContext<OpenSite | undefined>(undefined);

export function useOpenSite(): OpenSite {
  return useRequiredContext(OpenSiteContext, 'OpenSiteContext');
}
