import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getInitialSiteSort, SITE_SORT_KEYS, type SiteSort } from '@/domain/progress/siteSort';
import { IconButton, OptionDialog } from '../ui';

interface SiteSortButtonProps {
  sort: SiteSort;
  onSort: (sort: SiteSort) => void;
}

/** Replaces the table's column headers on a phone. */
export function SiteSortButton({ sort, onSort }: SiteSortButtonProps): ReactElement {
  const { t } = useTranslation('sites');
  const [isOpen, setIsOpen] = useState(false);
  const isListed = sort.isDescending === getInitialSiteSort(sort.key).isDescending;
  return (
    <>
      <IconButton icon="sort" label={t('sort.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionDialog
          title={t('sort.title')}
          options={SITE_SORT_KEYS.map((key) => ({ value: key, label: t(`sort.${key}`) }))}
          value={isListed ? sort.key : undefined}
          onSelect={(key) => onSort(getInitialSiteSort(key))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
