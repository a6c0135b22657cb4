import { useMemo } from 'react';
import { sortProcesses } from '@/domain/progress/processOrder';
import type { WorkProcess } from '@/types/records/workProcess';
import { useSiteRecords } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';

/** The rows of the open site's progress matrix, in order. */
export function useProcesses(): WorkProcess[] {
  const { sections } = useOpenSite();
  const processes = useSiteRecords('processes');
  return useMemo(
    () =>
      sortProcesses(
        processes,
        sections.map(({ id }) => id),
      ),
    [processes, sections],
  );
}
