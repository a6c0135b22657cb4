import { useSyncExternalStore } from 'react';
import type { Session } from '@/services/auth/sessionService';
import { useServices } from '../useServices';

export function useSession(): Session {
  const { auth } = useServices();
  return useSyncExternalStore(auth.subscribe, auth.getSession);
}
