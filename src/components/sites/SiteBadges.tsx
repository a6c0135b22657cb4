import type { ReactElement } from 'react';
import { useModuleEntries } from '../modules/AppModule';

export function SiteBadges({ siteId }: { siteId: string }): ReactElement[] {
  return useModuleEntries('siteListBadges').map((Badge, index) => <Badge key={index} siteId={siteId} />);
}
