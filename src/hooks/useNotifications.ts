import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Notifications {
  /** Resolves to whether the user confirmed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** A short notice of success that disappears by itself. */
  showToast(message: string): void;
  /** The translated error, which stays until the user closes it. */
  showError(error: unknown): void;
}

export const NotificationsContext = createContext<Notifications | undefined>(undefined);

export function useNotifications(): Notifications {
  return useRequiredContext(NotificationsContext, 'NotificationsContext');
}
