import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countActiveFilters } from '@/domain/photos/photoList';
import { usePhotoFilter } from '@/hooks/photos/usePhotoFilter';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { Button, Dialog, Text } from '../ui';
import { PhotoFilterFields } from './PhotoFilterFields';

export function ClearFilterButton({ isFlexible }: { isFlexible?: boolean }): ReactElement {
  const { t } = useTranslation('photos');
  const [filter, setFilter] = usePhotoFilter();
  return (
    <Button
      variant="secondary"
      label={t('filter.clear')}
      isFlexible={isFlexible}
      isDisabled={countActiveFilters(filter) === 0}
      onPress={() => setFilter({})}
    />
  );
}

/** A PC shows the filter's fields beside the grid, so there the number of matches replaces the button. */
export function PhotoFilterButton({ matchCount }: { matchCount: number }): ReactElement {
  const { t } = useTranslation('photos');
  const [isOpen, setIsOpen] = useState(false);
  const activeCount = countActiveFilters(usePhotoFilter()[0]);
  const isDesktop = useLayoutSize() === 'desktop';
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      {isDesktop ? (
        <Text variant="heading">{t('totalCount', { total: matchCount })}</Text>
      ) : (
        <Button
          variant={activeCount > 0 ? 'primary' : 'text'}
          icon="filter-list"
          label={activeCount > 0 ? `${t('filter.title')} (${activeCount})` : t('filter.title')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Dialog
          title={t('filter.title')}
          onClose={closeDialog}
          actions={
            <>
              <ClearFilterButton isFlexible />
              <Button isFlexible label={t('filter.show', { total: matchCount })} onPress={closeDialog} />
            </>
          }
        >
          <PhotoFilterFields />
        </Dialog>
      )}
    </>
  );
}
