import { firestore } from '../../dev/backend/emulatorFirestore';
import { seedMessages } from '../../dev/backend/seedMessages';
import { checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';

const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });

async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(getComposer(page)).toHaveValue('');
}

test('a mention shows a badge of 1 and is highlighted, and reading clears every device @acceptance-8', async ({
  organization,
  openApp,
  createDevice,
}) => {
  const memberId = organization.getMemberId('viewer');
  await firestore.doc(`orgs/${organization.id}/members/${memberId}`).update({ display_name: 'B' });
  const sender = await openApp('editor', 'chat');
  await expect(getVisibleText(sender, 'No messages yet')).toBeVisible();
  await checkScreen(sender, 'chat-empty');
  await getComposer(sender).fill('@mor');
  await getComposer(sender).press('Tab');
  await expect(getComposer(sender)).toHaveValue('@Mori ');
  await sendMessage(sender, '@B check pole');

  const phone = await openApp('viewer', '/', await createDevice());
  const computer = await openApp('viewer', '/', await createDevice());
  for (const device of [phone, computer]) {
    await expect(device.getByTestId('unread-count')).toHaveText('1');
    await expect(device.getByTestId('unread-badge')).toHaveAccessibleName('1 unread, 1 for you');
  }
  await expect(sender.getByTestId('unread-badge')).toHaveCount(0);
  await phone.getByTestId('site-item').click();
  await expect(phone.getByTestId('tab-Chat').getByTestId('unread-count')).toHaveText('1');
  await phone.getByTestId('tab-Chat').click();
  await expect(phone.getByTestId('message')).toContainText(/Endo.*@B check pole/);
  await expect(phone.getByTestId('mention')).toHaveText('@B');
  await expect(phone.getByTestId('mention')).toHaveCSS('font-weight', '700');
  await expect(getComposer(phone)).toBeHidden();
  await expect(computer.getByTestId('unread-badge')).toHaveCount(0);
  const badge = firestore.doc(`orgs/${organization.id}/sites/${organization.siteId}/badges/${memberId}`);
  await expect.poll(async () => (await badge.get()).get('mention_count')).toBe(0);
  await checkScreen(phone, 'chat-viewer');
});

test('history is paged and cached, and an offline message is sent once', async ({
  organization,
  openApp,
}) => {
  const author_id = organization.getMemberId('manager');
  const history = Array.from({ length: 60 }, (_, index) => ({
    author_id,
    body: `Report ${index + 1}.`,
    created_at: Date.UTC(2026, 0, 1, 0, index),
  }));
  await seedMessages(organization.id, organization.siteId, history);
  const page = await openApp('editor', 'chat');
  await expect(page.getByText('Report 60.')).toBeInViewport();
  const scrollUpTo = (locator) =>
    expect(async () => {
      await page.mouse.move(200, 300);
      await page.mouse.wheel(0, -6000);
      await expect(locator).toBeInViewport({ timeout: 1000 });
    }).toPass();
  await scrollUpTo(getButton(page, 'Show earlier messages'));
  await expect(page.getByText('Report 10.')).toBeHidden();
  await getButton(page, 'Show earlier messages').click();
  await expect(getButton(page, 'Show earlier messages')).toBeHidden();
  await expect(page.getByText('Report 11.')).toBeInViewport();
  await expect(page.getByText('Report 5.')).not.toBeInViewport();
  await scrollUpTo(page.getByText('Report 1.'));

  const isBackendUrl = (url) => url.port !== '8090';
  await page.route(isBackendUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Report 60.')).toBeInViewport();
  await getComposer(page).click();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', { text: '＠ｍｏ', selectionStart: 3, selectionEnd: 3 });
  await expect(page.getByTestId('mention-suggestions').getByRole('button')).toHaveAccessibleName('Mori');
  // The committed text replaces the composition only if the suggestions did not interrupt it.
  await devTools.send('Input.insertText', { text: '＠ｍｏｒ' });
  await expect(getComposer(page)).toHaveValue('＠ｍｏｒ');
  await checkScreen(page, 'chat');
  await getButton(page, 'Mori').click();
  await page.keyboard.type('<b>staked</b>');
  await page.keyboard.press('Control+Enter');
  const message = page.getByTestId('message').filter({ hasText: '@Mori <b>staked</b>' });
  await expect(message).toContainText('Not sent yet');
  await expect(getComposer(page)).toHaveValue('');

  await page.unroute(isBackendUrl);
  await page.reload();
  await expect(message).toContainText(/\d{2}:\d{2}/);
  const stored = await firestore
    .collection(`orgs/${organization.id}/sites/${organization.siteId}/messages`)
    .where('mention_ids', '==', [author_id])
    .get();
  expect(stored.size).toBe(1);
});
