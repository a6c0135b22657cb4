export const media = {
  zoomIn: '拡大',
  zoomOut: '縮小',
  upload: { queued: '送信待ち', progress: '送信中 {{percent}}%', failed: '送信失敗・再試行' },
  errors: {
    fileTooLarge: 'ファイルが大きすぎます。上限は {{limit}} MB です。',
    localFileMissing: '送信するファイルがこの端末に見つかりません。もう一度追加してください。',
    notUploaded: 'ファイルがまだ届いていません。登録した端末から送信されると表示できます。',
    refused: 'このファイルを利用する権限がありません。管理者に確認してください。',
    unreachable: 'ファイルの保存先に接続できません。通信状況を確認してください。',
    unreadableImage: '画像を読み込めません。破損しているか、対応していない形式です。',
    uploadFailed: '送信に失敗しました。再試行してください。',
  },
};
