import { findMentionIds } from '@/domain/chat/mentions';
import { seedMessages } from '../backend/seedMessages';
import { DEMO_MEMBERS, DEMO_ORGANIZATION, DEMO_SITES } from './demoSites';

type DemoMessage = [ageMinutes: number, author: keyof typeof DEMO_MEMBERS, body: string];

const MESSAGES: Record<keyof typeof DEMO_SITES, DemoMessage[]> = {
  boundary: [
    [
      1510,
      'manager',
      '法務局で平成7年の地積測量図を取得しました。任意座標です。旧図面として登録してあります。',
    ],
    [190, 'editor', '現地を確認しました。残っていた境界標は観測済みです。'],
    [
      175,
      'manager',
      '@高橋 健太 ブロック塀の工事で動いた杭があるかもしれません。復元計算で確かめてから杭打ちをお願いします。',
    ],
    [40, 'admin', '@佐藤 美咲 隣地の立会いは金曜日の10時に決まりました。'],
  ],
  development: [
    [2900, 'editor', '第1工区の現況測量が終わりました。TINも作成済みです。'],
    [320, 'manager', '調整池は湧水のため掘削を止めています。@青葉 誠 排水の段取りを相談させてください。'],
    [75, 'manager', '@高橋 健太 明日は第2工区の丁張からお願いします。'],
  ],
  waterworks: [[1600, 'editor', '北工区の管天端を埋戻し前に観測しました。']],
};

export async function seedDemoMessages(): Promise<void> {
  for (const [siteKey, messages] of Object.entries(MESSAGES)) {
    await seedMessages(
      DEMO_ORGANIZATION.id,
      DEMO_SITES[siteKey as keyof typeof DEMO_SITES].id,
      messages.map(([ageMinutes, author, body]) => ({
        author_id: DEMO_MEMBERS[author].id,
        body,
        mention_ids: findMentionIds(body, Object.values(DEMO_MEMBERS)),
        created_at: Date.now() - ageMinutes * 60_000,
      })),
    );
  }
}
