import type { ServerLanguage } from '@/types/signIn';
import type { MailContent } from './sendMail';

export function buildSignInMail(language: ServerLanguage, code: string): MailContent {
  if (language === 'ja') {
    return {
      subject: '【杭守】サインインの確認コード',
      text: `確認コード: ${code}

杭守のサインインページに入力してください。有効期限は10分です。
このコードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。`,
    };
  }
  return {
    subject: 'Your Kuimori sign-in code',
    text: `Your code: ${code}

Enter it on the Kuimori sign-in page within 10 minutes.
Do not share this code with anyone. If you did not ask for it, ignore this e-mail.`,
  };
}

interface Invitation {
  organizationName: string;
  inviterName: string;
  memberName: string;
  email: string;
  appUrl: string;
}

/** An invitation holds no secret: the member signs in with a mailed code like everyone else. */
export function buildInvitationMail(
  language: ServerLanguage,
  { organizationName, inviterName, memberName, email, appUrl }: Invitation,
): MailContent {
  if (language === 'ja') {
    return {
      subject: `【杭守】${organizationName}への招待`,
      text: `${memberName} 様

${organizationName}の${inviterName}さんが、測量アプリ「杭守」にあなたのアカウントを作成しました。

アプリまたは次のURLを開き、${email} でサインインしてください。パスワードは不要です。
${appUrl}`,
    };
  }
  return {
    subject: `You are invited to ${organizationName} on Kuimori`,
    text: `Hello ${memberName},

${inviterName} of ${organizationName} has created your account for Kuimori, the field-survey app.

Open the app or this URL, and sign in with ${email}. You need no password.
${appUrl}`,
  };
}
