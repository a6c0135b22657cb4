import { Timestamp } from 'firebase-admin/firestore';
import { getScopeRole } from '@/domain/records/roles';
import { getScopePath, getSiteScope } from '@/domain/records/scopes';
import { FORMAT_VERSION, type MemberRoles } from '@/types/directory';
import { idSchema } from '@/types/primitives';
import { firestore } from '../shared/firestore';

/**
 * Counts the member's unread mentions anew instead of incrementing, so an event that is delivered twice or out of
 * order gives the same result. `memberId` comes from a client and is ignored unless it has a role on the site.
 */
export async function updateMentionCount({
  orgId,
  siteId,
  memberId,
}: Record<'orgId' | 'siteId' | 'memberId', string>): Promise<void> {
  if (!idSchema.safeParse(memberId).success) return;
  const scope = getSiteScope(siteId);
  const site = firestore.doc(getScopePath(orgId, scope));
  const badge = site.collection('badges').doc(memberId);
  await firestore.runTransaction(async (transaction) => {
    // Reading the badge locks it, which serializes concurrent counts.
    const [roles, readMark] = await transaction.getAll(
      firestore.doc(`member_roles/${memberId}`),
      site.collection('read_marks').doc(memberId),
      badge,
    );
    if (roles.get('org_id') !== orgId || !getScopeRole(roles.data() as MemberRoles, scope)) return;
    const unreadMentions = site
      .collection('messages')
      .where('mention_ids', 'array-contains', memberId)
      .where('created_at', '>', readMark.get('last_read_at') ?? Timestamp.fromMillis(0));
    const { count } = (await transaction.get(unreadMentions.count())).data();
    transaction.set(badge, {
      member_id: memberId,
      org_id: orgId,
      site_id: siteId,
      mention_count: count,
      format_version: FORMAT_VERSION,
    });
  });
}
