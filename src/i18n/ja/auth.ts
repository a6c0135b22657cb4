export const auth = {
  email: '組織のメールアドレス',
  continue: '続ける',
  instruction: '8桁の確認コードをメールでお送りします。',
  accountNote: 'アカウントは管理者が発行します。お持ちでない方は、組織の管理者に申請してください。',
  sendingCode: '確認コードを送信しています…',
  codeSent: {
    title: 'メールを確認してください',
    message: '{{email}} に確認コードを送りました。10分以内にサインインページで入力してください。',
    open: 'コードを入力',
    restart: '最初からやり直す',
  },
  expired: {
    notice: 'サインインの期限が切れ、同期を停止しています',
    message: '測量はこのまま続けられます。未送信の変更はこの端末に残り、サインインすると送信されます。',
    action: '再サインイン',
  },
  errors: {
    accountNotFound: 'アカウントが見つかりません。管理者に申請してください',
    offline: 'サインインには通信が必要です',
    tooManyRequests: 'サインインの試行が多すぎます。{{minutes}}分後にもう一度お試しください。',
    mailFailed: 'メールを送信できませんでした。しばらくしてから、もう一度お試しください。',
    invalidRedirectUri: 'このURLからはサインインできません。管理者から案内されたURLを開いてください。',
    invalidGrant: 'サインインを完了できませんでした。最初からやり直してください。',
    popupBlocked:
      'サインインページがブロックされました。ポップアップを許可して「コードを入力」を押してください。',
    signInRequired: 'この操作には再サインインが必要です。',
    permissionDenied: 'この操作の権限がありません。管理者に確認してください。',
    serverUnreachable: 'サーバーから応答がありません。通信状況を確認して、もう一度お試しください。',
  },
};
