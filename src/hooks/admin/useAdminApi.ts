import { useMemo } from 'react';
import { type AdminApi, createAdminApi } from '@/services/admin/adminApi';
import type { DirectoryCommand } from '@/types/admin';
import { useMemberSession } from '../sync/useMemberSession';
import { useAsyncAction } from '../useAsyncAction';
import { type ConfirmationRequest, useNotifications } from '../useNotifications';
import { useObservable } from '../useObservable';
import { useServices } from '../useServices';

export function useAdminApi(): AdminApi {
  const { firebase } = useServices();
  return useMemo(() => createAdminApi(firebase), [firebase]);
}

export function useIsOffline(): boolean {
  return useObservable(useMemberSession().connection) === 'offline';
}

interface CommandOptions {
  confirmation?: ConfirmationRequest;
  onSuccess?: () => void;
}

interface CommandAction {
  run(command: DirectoryCommand, options?: CommandOptions): Promise<void>;
  isBusy: boolean;
  /** Offline or busy. */
  isDisabled: boolean;
}

/** For a control that takes effect at once. A failure is shown as a notification. */
export function useCommandAction(): CommandAction {
  const { changeDirectory } = useAdminApi();
  const { requestConfirmation, showError } = useNotifications();
  const isOffline = useIsOffline();
  const action = useAsyncAction((command: DirectoryCommand, onSuccess?: () => void) =>
    changeDirectory(command).then(() => onSuccess?.(), showError),
  );
  return {
    async run(command, { confirmation, onSuccess } = {}) {
      if (!confirmation || (await requestConfirmation(confirmation))) await action.run(command, onSuccess);
    },
    isBusy: action.isBusy,
    isDisabled: isOffline || action.isBusy,
  };
}
