import { getScopeRole, hasMinimumRole } from '@/domain/records/roles';
import type { RecordScope } from '@/types/records/table';
import { useDirectory } from '../directory/useDirectory';

export function useCanAddPhotos(scope: RecordScope): boolean {
  return hasMinimumRole(getScopeRole(useDirectory().roles, scope), 'editor');
}
