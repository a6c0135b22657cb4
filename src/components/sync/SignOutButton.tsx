import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/hooks/directory/useDirectory';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import { Button } from '../ui';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('sync');
  const { signOutMember } = useServices();
  const isRemoved = useMember().removed_at !== null;
  const session = useMemberSession();
  const { requestConfirmation, showError } = useNotifications();
  const { pendingChanges, refusals, outboxEntries } = useSyncStatus();

  const signOut = useAsyncAction(async () => {
    const unsentKinds = [
      ...pendingChanges.map(({ table }) => table),
      ...refusals.map(({ change }) => change.table),
      ...outboxEntries.map(({ kind }) => kind),
    ].filter((kind) => kind !== 'chunks');
    const summary = [...new Set(unsentKinds)]
      .map((kind) => {
        const count = unsentKinds.filter((candidate) => candidate === kind).length;
        return t('signOut.unsentCount', { kind: t(`kinds.${kind}`), count });
      })
      .join(', ');
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: summary
        ? t(isRemoved ? 'signOut.removedMessage' : 'signOut.unsentMessage', { summary })
        : t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOutMember(session).catch(showError);
  });

  return <Button variant="secondary" icon="logout" label={t('signOut.action')} onPress={signOut.run} />;
}
