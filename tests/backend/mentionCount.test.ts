import { expect, it } from 'vitest';
import { createFirestoreChatBackend } from '@/services/chat/firestoreChatBackend';
import { connectTestClient } from '../../dev/backend/connectTestClient';
import { firestore } from '../../dev/backend/emulatorFirestore';
import { updateMentionCount } from '../../functions/src/chat/updateMentionCount';
import { createTestOrganization } from '../e2e/support/testOrganization';

it('counts each unread mention once, however often the message and its event are delivered', async () => {
  const { id: orgId, siteId, getMemberId } = await createTestOrganization();
  const [author, reader] = await Promise.all(
    ['editor', 'viewer'].map(async (key) => {
      const client = await connectTestClient(getMemberId(key));
      return {
        ...client,
        ...createFirestoreChatBackend(client, { id: getMemberId(key), org_id: orgId }, siteId),
      };
    }),
  );
  const memberId = getMemberId('viewer');
  const badges = firestore.collection(`orgs/${orgId}/sites/${siteId}/badges`);
  const readCounts = async () =>
    (await badges.get()).docs.map((badge) => [badge.id, badge.get('mention_count')]);
  const mention_ids = [memberId, memberId, 'stranger', 'a/b', 7];
  for (const id of ['first', 'first', 'second']) {
    const message = {
      id,
      org_id: orgId,
      site_id: siteId,
      author_id: getMemberId('editor'),
      body: id,
      mention_ids,
      format_version: 1,
    };
    expect(await author.sendMessage(message)).toBe('sent');
    expect(await reader.sendMessage({ ...message, id: 'reply', author_id: memberId })).toBe('refused');
  }
  await expect.poll(readCounts, { timeout: 60_000 }).toEqual([[memberId, 2]]);
  await updateMentionCount({ orgId, siteId, memberId });
  expect(await readCounts()).toEqual([[memberId, 2]]);

  const [first] = await reader.fetchMessages(50);
  await reader.advanceReadMark(first.created_at);
  await reader.advanceReadMark(first.created_at - 1000);
  await expect.poll(readCounts, { timeout: 60_000 }).toEqual([[memberId, 1]]);
  await Promise.all([author.close(), reader.close()]);
});
