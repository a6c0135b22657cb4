import { escapeMarkup } from '@/domain/text/markup';
import { palettes } from '@/theme/colors';

export interface InboxMessage {
  to: string[];
  subject: string;
  text: string;
  receivedAt: number;
}

function renderMessage({ to, subject, text, receivedAt }: InboxMessage): string {
  return `<article>
    <h2>${escapeMarkup(subject)}</h2>
    <small>${escapeMarkup(to.join(', '))} · ${new Date(receivedAt).toLocaleTimeString('ja-JP')}</small>
    <p>${escapeMarkup(text.trim())}</p>
  </article>`;
}

/** The page reloads itself when a message arrives, and not otherwise, so that a code can be selected. */
export function renderInboxPage(messages: InboxMessage[]): string {
  const { background, surface, border, text, mutedText } = palettes.light;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Kuimori development inbox</title>
<style>
  body { max-width: 640px; margin: auto; padding: 20px; font: 16px/1.5 system-ui; background: ${background}; color: ${text} }
  article { margin: 12px 0; padding: 16px; border: 1px solid ${border}; border-radius: 8px; background: ${surface} }
  h1 { font-size: 24px } h2 { margin: 0; font-size: 17px } small { color: ${mutedText} }
  p { margin-bottom: 0; white-space: pre-wrap; overflow-wrap: anywhere }
</style>
<h1>Development inbox</h1>
${messages.map(renderMessage).join('') || '<p>No mail yet. Sign-in codes and invitations appear here.</p>'}
<script>
  setInterval(async () => {
    const messages = await (await fetch('/messages')).json();
    if (messages.length !== ${messages.length}) location.reload();
  }, 1000);
</script>
</html>`;
}
