import { createContext } from 'react';
import type { MemberSession } from '@/services/sync/MemberSession';
import { useRequiredContext } from '../useRequiredContext';

export const MemberSessionContext = createContext<MemberSession | undefined>(undefined);

export function useMemberSession(): MemberSession {
  return useRequiredContext(MemberSessionContext, 'MemberSessionContext');
}
