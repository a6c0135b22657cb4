import type { AuthServices } from '@/services/auth/authServices';
import { createTestToken } from './emulatorClient';

export function signInAsTestMember({ auth }: Pick<AuthServices, 'auth'>, memberId: string): Promise<void> {
  return auth.signInWithToken(createTestToken(memberId));
}
