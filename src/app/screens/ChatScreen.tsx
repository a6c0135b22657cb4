import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { Banner, Column, ErrorBanner, LoadingState } from '@/components/ui';
import { useMessageHistory } from '@/hooks/chat/useMessageHistory';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useMemberSession } from '@/hooks/sync/useMemberSession';
import { useObservable } from '@/hooks/useObservable';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { canEditSite } = useOpenSite();
  const isOffline = useObservable(useMemberSession().connection) === 'offline';
  const history = useMessageHistory();
  return (
    <Column gap="none" isFlexible>
      <Column gap="none" isFlexible>
        {isOffline && <Banner severity="warning" message={t('offline')} />}
        <ErrorBanner error={history.error} onRetry={history.reload} />
        {history.isLoading && <LoadingState />}
        {history.value && <MessageList history={history.value} isOffline={isOffline} />}
      </Column>
      {canEditSite ? <MessageComposer /> : <Banner severity="info" message={t('readOnly')} />}
    </Column>
  );
}
