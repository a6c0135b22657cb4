import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  filterPhotos,
  getPeriodRange,
  groupByDay,
  type Period,
  PERIODS,
  type PhotoFilter,
} from '@/domain/photos/photoList';
import { usePhotoFilter } from '@/hooks/photos/usePhotoFilter';
import { useProcesses } from '@/hooks/progress/useProcesses';
import { useSiteRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { CheckboxRow, ChoiceChips, type ChoiceOption, SelectField } from '../ui';
import { listRecordOptions } from './recordOptions';
import { useDayFormatter } from './useDayFormatter';

/** Each change applies at once. */
export function PhotoFilterFields(): ReactElement {
  const { t } = useTranslation('photos');
  const { sections } = useOpenSite();
  const processes = useProcesses();
  const photos = useSiteRecords('photos');
  const formatDay = useDayFormatter();
  const [filter, setFilter] = usePhotoFilter();
  const [now, setNow] = useState(Date.now);
  const { firstDay, lastDay } = filter;
  const updateFilter = (patch: PhotoFilter): void => setFilter({ ...filter, ...patch });
  const countsByDay = useMemo(
    () => new Map(groupByDay(filterPhotos(photos, {})).map((group) => [group.day, group.photos.length])),
    [photos],
  );

  function isPeriodSelected(period: Period): boolean {
    const range = getPeriodRange(period, now);
    return range.firstDay === firstDay && range.lastDay === lastDay;
  }

  function selectPeriod(period: Period): void {
    const timestamp = Date.now();
    setNow(timestamp);
    updateFilter(getPeriodRange(period, timestamp));
  }

  /** The days that have photos, and the selected one. */
  function listDayOptions(
    selectedDay: number | undefined,
    minimum = -Infinity,
    maximum = Infinity,
  ): ChoiceOption<number | undefined>[] {
    const days = [...new Set([...countsByDay.keys(), selectedDay ?? NaN])]
      .filter((day) => day >= minimum && day <= maximum)
      .sort((left, right) => right - left);
    return [
      { value: undefined, label: t('notSet') },
      ...days.map((day) => ({
        value: day,
        label: formatDay(day),
        description: t('photoCount', { total: countsByDay.get(day) ?? 0 }),
      })),
    ];
  }

  return (
    <>
      <SelectField
        label={t('fields.section')}
        options={listRecordOptions(sections, t('filter.allSections'))}
        value={filter.sectionId}
        onChange={(sectionId) => updateFilter({ sectionId })}
      />
      <ChoiceChips
        label={t('filter.period')}
        options={PERIODS.map((value) => ({ value, label: t(`filter.periods.${value}`) }))}
        value={PERIODS.find(isPeriodSelected)}
        onChange={selectPeriod}
      />
      <SelectField
        label={t('filter.firstDay')}
        options={listDayOptions(firstDay, undefined, lastDay)}
        value={firstDay}
        onChange={(day) => updateFilter({ firstDay: day })}
      />
      <SelectField
        label={t('filter.lastDay')}
        options={listDayOptions(lastDay, firstDay)}
        value={lastDay}
        onChange={(day) => updateFilter({ lastDay: day })}
      />
      {(processes.length > 0 || filter.processId !== undefined) && (
        <SelectField
          label={t('fields.process')}
          options={listRecordOptions(processes, t('filter.allProcesses'))}
          value={filter.processId}
          onChange={(processId) => updateFilter({ processId })}
        />
      )}
      <CheckboxRow
        label={t('filter.noLocationOnly')}
        isChecked={filter.hasNoLocation ?? false}
        onChange={(hasNoLocation) => updateFilter({ hasNoLocation })}
      />
    </>
  );
}
