import { type Palette, palettes } from '@/theme/colors';
import type { ServerLanguage } from '@/types/signIn';
import type { CodeEntryState } from './verifyMailedCode';

const JAPANESE_TEXTS = {
  title: '確認コードの入力',
  instruction: 'メールでお送りした8桁のコードを入力してください。',
  label: '確認コード',
  submit: 'サインイン',
  help: 'コードの有効期限は10分です。届かない場合は、迷惑メールフォルダを確認してください。',
  malformed: '8桁の数字を入力してください。',
  incorrect: 'コードが違います。残りの入力回数: ',
  expired: 'このコードは期限切れか、使用済みです',
  locked: '入力回数の上限に達しました',
  restart: 'このページを閉じて、アプリから新しいコードを受け取ってください。',
};

type PageTexts = typeof JAPANESE_TEXTS;

const TEXTS: Record<ServerLanguage, PageTexts> = {
  ja: JAPANESE_TEXTS,
  en: {
    title: 'Enter your code',
    instruction: 'Type the 8-digit code that we sent to your e-mail address.',
    label: 'Sign-in code',
    submit: 'Sign in',
    help: 'The code is valid for 10 minutes. If it does not arrive, check your spam folder.',
    malformed: 'Enter all 8 digits.',
    incorrect: 'That code is not correct. Attempts left: ',
    expired: 'This code has expired or was already used',
    locked: 'Too many incorrect codes',
    restart: 'Close this page, then request a new code in the app.',
  },
};

function renderColorVariables(palette: Palette): string {
  return `:root { ${Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color}`)
    .join('; ')} }`;
}

const STYLE_SHEET = `
${renderColorVariables(palettes.light)}
@media (prefers-color-scheme: dark) { ${renderColorVariables(palettes.dark)} }
* { box-sizing: border-box; margin: 0 }
body { font: 16px/1.5 system-ui, sans-serif; background: var(--background); color: var(--text);
  word-break: auto-phrase }
header { background: ${palettes.navy.background}; color: ${palettes.navy.text}; font-size: 20px; font-weight: 700 }
header p, main { max-width: 440px; margin: auto; padding: 14px 20px }
header span { margin-left: 6px; font-family: 'Roboto Slab', Rockwell, serif; color: ${palettes.navy.accent} }
main, form { display: grid; gap: 16px }
main { padding-top: 32px }
h1 { font-size: 24px; line-height: 1.35 }
label { display: grid; gap: 4px; font-size: 14px; font-weight: 600 }
input, button { width: 100%; min-height: 50px; border-radius: 8px; font: inherit }
input { padding: 8px; border: 1px solid var(--inputBorder); background: var(--surface); color: inherit;
  font-size: 28px; letter-spacing: 0.2em; text-align: center; font-variant-numeric: tabular-nums }
input[aria-invalid='true'] { border: 2px solid var(--danger) }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
button { border: 0; background: var(--primary); color: var(--onPrimary); font-weight: 700; cursor: pointer }
button:active { opacity: 0.8 }
button:disabled { opacity: 0.5 }
small { font-size: 14px; color: var(--mutedText) }
#error { padding: 12px; border-radius: 8px; background: var(--dangerSurface); color: var(--danger) }`;

/** A second submission would find the code used, and its error page would replace the redirect. */
const SCRIPT = `document.forms[0].onsubmit = () => { document.querySelector('button').disabled = true; };`;

function renderForm(texts: PageTexts, nonce: string, errorMessage?: string): string {
  return `<h1>${texts.title}</h1>
<p>${texts.instruction}</p>
<form method="post">
  <label>${texts.label}
    <input name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="32" required autofocus
      ${errorMessage ? 'aria-invalid="true" aria-describedby="error"' : ''}>
  </label>
  ${errorMessage ? `<p id="error" role="alert">${errorMessage}</p>` : ''}
  <button>${texts.submit}</button>
</form>
<small>${texts.help}</small>
<script nonce="${nonce}">${SCRIPT}</script>`;
}

function renderContent(texts: PageTexts, state: CodeEntryState, nonce: string): string {
  switch (state.status) {
    case 'open':
      return renderForm(texts, nonce);
    case 'malformed':
      return renderForm(texts, nonce, texts.malformed);
    case 'incorrect':
      return renderForm(texts, nonce, `${texts.incorrect}${state.remainingAttemptCount}`);
    case 'expired':
    case 'locked':
      return `<h1>${texts[state.status]}</h1><p>${texts.restart}</p>`;
  }
}

/** The page repeats nothing from the request, so nothing needs escaping. */
export function renderSignInPage(language: ServerLanguage, state: CodeEntryState, nonce: string): string {
  const texts = TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${texts.title} – 杭守 Kuimori</title>
<style nonce="${nonce}">${STYLE_SHEET}</style>
<header><p>杭守 <span>Kuimori</span></p></header>
<main>${renderContent(texts, state, nonce)}</main>
</html>`;
}
