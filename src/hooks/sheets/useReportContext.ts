import { useMemo, useState } from 'react';
import type { ReportContext } from '@/domain/reports/reportPage';
import { useDirectory, useMember } from '../directory/useDirectory';
import { useCoordinateSettings } from '../measurement/useCoordinateSettings';
import { useOpenSite } from '../site/useOpenSite';

/** The title block for a sheet of the selected section. */
export function useReportContext(): ReportContext {
  const { site, section } = useOpenSite();
  const organizationName = useDirectory().organization.name;
  const authorName = useMember().display_name;
  const isLocalFrame = useCoordinateSettings().settings.frame === 'local';
  const [createdAt] = useState(Date.now);
  return useMemo(
    () => ({
      organizationName,
      siteName: site.name,
      sectionName: section.name,
      authorName,
      zone: site.plane_zone,
      geoidModel: site.geoid_model,
      isLocalFrame,
      createdAt,
    }),
    [
      organizationName,
      site.name,
      site.plane_zone,
      site.geoid_model,
      section.name,
      authorName,
      isLocalFrame,
      createdAt,
    ],
  );
}
