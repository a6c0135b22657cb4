import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createMemoryStore } from '../../../tests/support/memoryStore';
import { createSingleTabCoordinator } from '../storage/TabCoordinator';
import { MessageOutbox } from './MessageOutbox';

const buildMessage = (index) => ({
  id: `id-${99 - index}`,
  author_id: 'member',
  site_id: 'site',
  body: `text ${index}`,
  created_at: index,
  is_refused: false,
});

it('delivers every message in order across failures, lost acknowledgements and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('save', 'restart', 'unreachable', 'lost acknowledgement', 'send'), {
        maxLength: 30,
        size: 'max',
      }),
      async (steps) => {
        const storage = createMemoryStore();
        const savedIds = [];
        const deliveredIds = new Set();
        let outbox = new MessageOutbox(storage, createSingleTabCoordinator());
        for (const [index, step] of [...steps, 'send'].entries()) {
          if (step === 'save') {
            await outbox.saveMessage(buildMessage(index));
            savedIds.push(buildMessage(index).id);
          } else if (step === 'restart') {
            outbox = new MessageOutbox(storage, createSingleTabCoordinator());
            await outbox.reloadMessages('member');
          } else {
            const sendMessage = async ({ id }) => {
              if (step !== 'unreachable') deliveredIds.add(id);
              if (step !== 'send') throw new Error(step);
              return 'sent';
            };
            await outbox.sendMessages('member', sendMessage).catch(() => undefined);
          }
        }
        expect([...deliveredIds]).toEqual(savedIds);
        expect(outbox.getMessages('member')).toEqual([]);
      },
    ),
    { seed: 8 },
  );
});

it('keeps a refused message for its author alone, and sends the later ones', async () => {
  const outbox = new MessageOutbox(createMemoryStore(), createSingleTabCoordinator());
  await outbox.saveMessage(buildMessage(1));
  await outbox.saveMessage(buildMessage(2));
  await outbox.sendMessages('member', async ({ body }) => (body === 'text 1' ? 'refused' : 'sent'));
  await outbox.purgeCache('member', undefined);
  await outbox.reloadMessages('member');
  await outbox.reloadMessages('colleague');
  expect(outbox.getItems('member')).toMatchObject([{ name: 'text 1', error: { code: 'chat:refused' } }]);
  expect(outbox.getItems('colleague')).toEqual([]);
});

it('sends each message once from two tabs, also one that a closed tab queued', async () => {
  const [storage, tabs] = [createMemoryStore(), createSingleTabCoordinator()];
  const [closedTab, ...openTabs] = [0, 1, 2].map(() => new MessageOutbox(storage, tabs));
  await closedTab.saveMessage(buildMessage(1));
  await Promise.all(openTabs.map((outbox) => outbox.reloadMessages('member')));
  await closedTab.saveMessage(buildMessage(2));
  const sendMessage = vi.fn().mockResolvedValue('sent');
  await Promise.all(openTabs.map((outbox) => outbox.sendMessages('member', sendMessage)));
  expect(sendMessage.mock.calls.map(([{ body }]) => body)).toEqual(['text 1', 'text 2']);
});
