import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChatSession } from '@/hooks/chat/useChatSession';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useObservable } from '@/hooks/useObservable';
import { brandColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/metrics';
import { Icon, Row, Text } from '../ui';

const MAX_SHOWN_COUNT = 99;

function UnreadBadge({ siteId, isCompact }: { siteId: string; isCompact?: boolean }): ReactElement | null {
  const { t } = useTranslation('chat');
  const { last_read_at, message_times, mention_count } = useObservable(
    useChatSession().getUnreadTracker(siteId).state,
  );
  const unreadCount = message_times.filter((time) => time > last_read_at).length;
  if (unreadCount === 0) return null;
  const total = unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount);
  const isMentioned = mention_count > 0;
  return (
    <Row
      accessible
      role="img"
      aria-label={t(isMentioned ? 'unreadWithMentions' : 'unread', { total, mentions: mention_count })}
      testID="unread-badge"
      gap="xs"
      justify="center"
      style={[styles.badge, !isCompact && styles.large, isMentioned && styles.mentioned]}
    >
      {!isCompact && (
        <Icon name={isMentioned ? 'alternate-email' : 'chat-bubble'} size={16} color={brandColors.navy} />
      )}
      <Text testID="unread-count" variant={isCompact ? 'caption' : 'secondary'} style={styles.count}>
        {total}
      </Text>
    </Row>
  );
}

export function SiteUnreadBadge({ siteId }: { siteId: string }): ReactElement {
  return <UnreadBadge siteId={siteId} />;
}

export function ChatTabBadge(): ReactElement {
  return <UnreadBadge siteId={useOpenSite().site.id} isCompact />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
    borderRadius: 14,
    backgroundColor: brandColors.paleBlue,
  },
  large: { minHeight: 26, paddingHorizontal: 9 },
  mentioned: { backgroundColor: brandColors.amber },
  count: { color: brandColors.navy, fontFamily: fontFamilies.numericBold },
});
