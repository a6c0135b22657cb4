import { useMemo } from 'react';
import { listCurrentJobs } from '@/domain/restoration/solution';
import type { RestorationJob } from '@/types/records/restorationJob';
import { useSectionRecords } from '../records/useRecords';

export function useCurrentJobs(): RestorationJob[] {
  const jobs = useSectionRecords('restoration_jobs');
  return useMemo(() => listCurrentJobs(jobs), [jobs]);
}
