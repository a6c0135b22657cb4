import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createMemoryStore } from '../../../tests/support/memoryStore';
import { createMemberStore } from '../storage/memberStorage';
import { MessageHistory } from './MessageHistory';

function createChannel() {
  const cache = createMemberStore(createMemoryStore(), 'member', 'messages');
  const server = { messages: [], isReachable: true };
  const backend = {
    async fetchMessages(count, cursor) {
      if (!server.isReachable) throw new Error('unavailable');
      return server.messages.slice(0, cursor?.created_at).slice(-count);
    },
  };
  return {
    server,
    postMessages(count) {
      for (let index = 0; index < count; index += 1) {
        server.messages.push({
          id: `m${server.messages.length}`,
          site_id: 'site',
          created_at: server.messages.length,
        });
      }
    },
    async openHistory() {
      const history = new MessageHistory('site', cache, backend);
      await history.loadCachedPage();
      return history;
    },
  };
}

it('pages through the cache offline, and says when the rest needs a connection', async () => {
  const { server, postMessages, openHistory } = createChannel();
  postMessages(130);
  const online = await openHistory();
  await online.applyLatestPage(server.messages.slice(-50));
  await online.loadEarlierPage();

  server.isReachable = false;
  const offline = await openHistory();
  expect(offline.state.getValue().messages).toEqual(server.messages.slice(80));
  await offline.loadEarlierPage();
  expect(offline.state.getValue().messages).toEqual(server.messages.slice(30));
  await expect(offline.loadEarlierPage()).rejects.toMatchObject({ code: 'common:offline' });
});

it('never shows a gap, and reaches every message once online', async () => {
  const step = fc.oneof(
    fc.integer({ min: 1, max: 70 }),
    fc.constantFrom('snapshot', 'restart', 'page', 'offline page'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      const { server, postMessages, openHistory } = createChannel();
      let history = await openHistory();
      for (const action of [...steps, 'snapshot']) {
        server.isReachable = action !== 'offline page';
        if (typeof action === 'number') postMessages(action);
        else if (action === 'restart') history = await openHistory();
        else if (action === 'snapshot') await history.applyLatestPage(server.messages.slice(-50));
        else if (history.state.getValue().hasEarlierMessages)
          await history.loadEarlierPage().catch(() => undefined);
        const { messages } = history.state.getValue();
        const startIndex = messages[0]?.created_at ?? 0;
        expect(messages).toEqual(server.messages.slice(startIndex, startIndex + messages.length));
      }
      while (history.state.getValue().hasEarlierMessages) await history.loadEarlierPage();
      expect(history.state.getValue().messages).toEqual(server.messages);
    }),
    { seed: 8, numRuns: 60 },
  );
});
