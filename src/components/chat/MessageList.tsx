import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChannelMessages } from '@/hooks/chat/useChannelMessages';
import { useMarkRead } from '@/hooks/chat/useMarkRead';
import { useMember } from '@/hooks/directory/useDirectory';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useObservable } from '@/hooks/useObservable';
import type { MessageHistory } from '@/services/chat/MessageHistory';
import { spacing } from '@/theme/metrics';
import {
  Button,
  Column,
  EmptyState,
  ErrorBanner,
  LoadingState,
  VirtualList,
  type VirtualListRef,
} from '../ui';
import { CHAT_COLUMN_STYLE } from './chatLayout';
import { MessageItem } from './MessageItem';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

function EarlierMessagesButton({ history }: { history: MessageHistory }): ReactElement {
  const { t } = useTranslation('chat');
  const paging = useAsyncAction(() => history.loadEarlierPage());
  return (
    <Column style={styles.header}>
      <ErrorBanner error={paging.error} />
      <Button
        variant="text"
        icon="history"
        label={t('loadEarlier')}
        isBusy={paging.isBusy}
        onPress={paging.run}
      />
    </Column>
  );
}

export function MessageList({
  history,
  isOffline,
}: {
  history: MessageHistory;
  isOffline: boolean;
}): ReactElement {
  const { t } = useTranslation('chat');
  const member = useMember();
  const { messages: storedMessages, hasEarlierMessages, isCurrent } = useObservable(history.state);
  const messages = useChannelMessages(storedMessages);
  const listRef = useRef<VirtualListRef<(typeof messages)[number]>>(null);
  useMarkRead(storedMessages.at(-1));

  const lastMessage = messages.at(-1);
  const lastOwnMessageId = lastMessage?.author_id === member.id ? lastMessage.id : undefined;
  useEffect(() => {
    if (lastOwnMessageId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastOwnMessageId]);

  if (messages.length === 0) {
    if (isCurrent) return <EmptyState icon="forum" title={t('empty.title')} message={t('empty.message')} />;
    return isOffline ? <EmptyState icon="cloud-off" title={t('empty.offline')} /> : <LoadingState />;
  }
  return (
    <VirtualList
      ref={listRef}
      testID="message-list"
      tabIndex={0}
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageItem message={item} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={hasEarlierMessages ? <EarlierMessagesButton history={history} /> : null}
    />
  );
}

const styles = StyleSheet.create({ header: { ...CHAT_COLUMN_STYLE, padding: spacing.sm } });
