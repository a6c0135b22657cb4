import { expect, getButton, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('a dialog is filled in, confirmed and dismissed from the keyboard', async ({
  openApp,
  organization,
}) => {
  const page = await openApp('admin', '/admin/members');
  const { keyboard } = page;
  const emailField = page.getByRole('textbox', { name: /mail/ });
  await getButton(page, 'Invite member').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await keyboard.press('Escape');
  await expect(getButton(page, 'Invite member')).toBeFocused();

  await keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', { text: 'さとう', selectionStart: 3, selectionEnd: 3 });
  // During a conversion, Escape and Enter belong to the input method.
  await keyboard.press('Escape');
  await devTools.send('Input.imeSetComposition', { text: '佐藤', selectionStart: 2, selectionEnd: 2 });
  await devTools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' });
  await devTools.send('Input.insertText', { text: '佐藤' });
  await devTools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', autoRepeat: true });
  await expect(page.getByTestId('confirmation-dialog')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveCount(1);
  await expect(emailField).toBeFocused();
  await keyboard.type(`sato@${organization.id}.example.com`);
  await keyboard.press('Tab');
  await expect(page.getByRole('checkbox')).toHaveCSS('outline-style', 'auto');
  await keyboard.press('Space');
  await expect(page.getByRole('checkbox')).toBeChecked();

  await keyboard.press('Escape');
  await getButton(page, 'Keep editing').press('Enter');
  await emailField.press('Enter');
  await expect(getButton(page, /^佐藤/)).toHaveAttribute('aria-current', 'true');
  await expect(page.getByRole('switch', { name: /^Admin/ })).toBeChecked();
});

test('an option is found by typing, and Enter submits the page', async ({ openApp }) => {
  const page = await openApp('admin', '/');
  await getButton(page, 'New site').press('Enter');
  await getButton(page, /^Plane zone/).press('Enter');
  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('osaka');
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(getButton(page, 'Plane zone: Zone 6 (VI)')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.type('Umeda\n');
  await expect(getButton(page, 'Add section')).toBeVisible();
});
