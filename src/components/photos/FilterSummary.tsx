import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/domain/text/dates';
import { usePhotoFilter } from '@/hooks/photos/usePhotoFilter';
import { useRecord } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { spacing } from '@/theme/metrics';
import { Text } from '../ui';

/** States what the grid shows, which does not follow the section in the site's header. */
export function FilterSummary(): ReactElement {
  const { t } = useTranslation('photos');
  const [{ sectionId, processId, firstDay, lastDay, hasNoLocation }] = usePhotoFilter();
  const section = useOpenSite().sections.find(({ id }) => id === sectionId);
  const process = useRecord('processes', processId);
  const dates = new Set([firstDay, lastDay].map((day) => (day === undefined ? '' : formatDate(day))));
  const parts = [
    section?.name ?? t('filter.allSections'),
    [...dates].join(' – '),
    process?.name,
    hasNoLocation && t('noLocation'),
  ];
  return (
    <Text
      variant="secondary"
      color="mutedText"
      style={{ paddingHorizontal: spacing.md, paddingTop: spacing.md }}
    >
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
