import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { splitMentions } from '@/domain/chat/mentions';
import { formatDateTime } from '@/domain/text/dates';
import { useDirectory, useMemberName } from '@/hooks/directory/useDirectory';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { Message, PendingMessage } from '@/types/message';
import { Button, Column, Row, StatusChip, Text } from '../ui';
import { CHAT_COLUMN_STYLE } from './chatLayout';
import { MessageImage } from './MessageImage';

function MessageBody({ message: { body, mention_ids } }: { message: Message }): ReactElement {
  const styles = useStyles();
  const { members, roles } = useDirectory();
  const segments = splitMentions(
    body,
    members.filter(({ id }) => mention_ids.includes(id)),
  );
  return (
    <Text selectable>
      {segments.map(({ text, memberId }, index) =>
        memberId === undefined ? (
          text
        ) : (
          <Text
            key={index}
            testID="mention"
            color={memberId === roles.id ? 'warning' : 'accent'}
            style={styles.mention}
          >
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

function RefusalActions({ message: { id, author_id } }: { message: Message }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { messageOutbox } = useServices();
  const { showError } = useNotifications();
  return (
    <Row gap="none" canWrap justify="flex-end">
      <StatusChip severity="danger" label={t('errors.refused')} />
      <Button
        variant="text"
        label={t('common:actions.retry')}
        onPress={() => messageOutbox.retryItem(author_id, id).catch(showError)}
      />
      <Button
        variant="text"
        label={t('common:actions.delete')}
        onPress={() => messageOutbox.discardItem(author_id, id).catch(showError)}
      />
    </Row>
  );
}

export const MessageItem = memo(function MessageItem({
  message,
}: {
  message: Message | PendingMessage;
}): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { roles } = useDirectory();
  const getMemberName = useMemberName();
  const isOwn = message.author_id === roles.id;
  const isPending = 'is_refused' in message;
  return (
    <Column testID="message" gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.item}>
      <Row canWrap>
        <Text variant="label">{getMemberName(message.author_id)}</Text>
        <Text variant="caption" color="mutedText">
          {isPending ? t('unsent') : formatDateTime(message.created_at)}
        </Text>
      </Row>
      <Column
        gap="sm"
        style={[
          styles.bubble,
          isOwn && styles.own,
          message.mention_ids.includes(roles.id) && styles.mentioned,
        ]}
      >
        {message.attachment_path !== undefined && <MessageImage path={message.attachment_path} />}
        {message.body !== '' && <MessageBody message={message} />}
      </Column>
      {isPending && message.is_refused && <RefusalActions message={message} />}
    </Column>
  );
});

const useStyles = createStylesHook((palette) => ({
  item: { ...CHAT_COLUMN_STYLE, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  own: { borderColor: palette.accentSurface, backgroundColor: palette.accentSurface },
  mentioned: { borderColor: palette.warning, backgroundColor: palette.warningSurface },
  mention: { fontWeight: '700' },
}));
