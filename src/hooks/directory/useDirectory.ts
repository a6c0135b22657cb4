import { useCallback } from 'react';
import { canChangeRecord, type OwnedRecord } from '@/domain/records/changeRules';
import type { Directory, Member } from '@/types/directory';
import { useMemberSession } from '../sync/useMemberSession';
import { useObservable } from '../useObservable';

/** Live while online, cached otherwise. `sections` are in their display order. */
export function useDirectory(): Directory {
  return useObservable(useMemberSession().directory);
}

/** The signed-in member. */
export function useMember(): Member {
  const { members, roles } = useDirectory();
  const member = members.find(({ id }) => id === roles.id);
  if (!member) throw new Error(`The directory has no member ${roles.id}`);
  return member;
}

/** Removed members keep their names. An id that is no member's gives a dash. */
export function useMemberName(): (memberId: string) => string {
  const { members } = useDirectory();
  return useCallback((memberId) => members.find(({ id }) => id === memberId)?.display_name ?? '—', [members]);
}

/** Whether the signed-in member may edit or delete a record. */
export function useCanChange(): (record: OwnedRecord) => boolean {
  const { roles } = useDirectory();
  return useCallback((record) => canChangeRecord(roles, record), [roles]);
}
