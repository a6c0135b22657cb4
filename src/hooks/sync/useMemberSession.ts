import { createContext, useSyncExternalStore } from 'react';
import type { MemberSession } from '@/services/sync/MemberSession';
import type { ObservableValue } from '@/services/sync/ObservableValue';
import { useRequiredContext } from '../useRequiredContext';

export const MemberSessionContext = createContext<MemberSession | undefined>(undefined);

export function useMemberSession(): MemberSession {
  return useRequiredContext(MemberSessionContext, 'MemberSessionContext');
}

export function useObservableValue<Value>({ subscribe, getValue }: ObservableValue<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
