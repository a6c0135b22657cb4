import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/hooks/directory/useDirectory';
import { MemberSessionContext } from '@/hooks/sync/useMemberSession';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import { Banner, Button, EmptyState, ErrorBanner, LoadingState, Page } from '../ui';
import { SignOutButton } from './SignOutButton';
import { UnsentWork } from './UnsentWork';
import { useNoticeAlerts } from './useNoticeAlerts';

const SLOW_OPENING_TIMEOUT_MS = 10_000;

function OpeningPage({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { auth } = useServices();
  const { showError } = useNotifications();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_OPENING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const signOutButton = (
    <Button variant="secondary" label={t('signOut.action')} onPress={() => auth.signOut().catch(showError)} />
  );
  const waitingState = isSlow ? (
    <EmptyState icon="cloud-off" title={t('firstDownload.title')} message={t('firstDownload.message')} />
  ) : (
    <LoadingState />
  );
  return (
    <Page
      tone="navy"
      title={t('common:appName')}
      hasBackButton={false}
      actions={(isSlow || error !== undefined) && signOutButton}
    >
      {error === undefined ? waitingState : <ErrorBanner error={error} onRetry={onRetry} />}
    </Page>
  );
}

/** A removed member can only export their unsent work and sign out. */
function MembershipGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('sync');
  useNoticeAlerts();
  if (useMember().removed_at === null) return children;
  return (
    <Page title={t('removedTitle')} hasBackButton={false} actions={<SignOutButton />}>
      <Banner severity="warning" message={t('errors.memberRemoved')} />
      <UnsentWork />
    </Page>
  );
}

/** Runs `memberId`'s session while mounted, and renders its children once the directory is known. */
export function MemberDataProvider({
  memberId,
  children,
}: PropsWithChildren<{ memberId: string }>): ReactElement {
  const { openMemberSession } = useServices();
  const session = useAsyncValue(
    useCallback((signal) => openMemberSession(memberId, signal), [openMemberSession, memberId]),
  );
  if (!session.value) return <OpeningPage error={session.error} onRetry={session.reload} />;
  return (
    <MemberSessionContext value={session.value}>
      <MembershipGate>{children}</MembershipGate>
    </MemberSessionContext>
  );
}
