export const chat = {
  title: 'チャット',
  message: 'メッセージ',
  placeholder: 'メッセージ（@で宛先）',
  send: '送信',
  unsent: '未送信',
  loadEarlier: '以前のメッセージを表示',
  unread: '未読 {{total}} 件',
  unreadWithMentions: '未読 {{total}} 件（自分宛て {{mentions}} 件）',
  offline: 'オフラインです。メッセージは接続後に送受信されます。',
  readOnly: '閲覧者はメッセージを読めますが、送信はできません。',
  empty: {
    title: 'メッセージはまだありません',
    message: 'この現場のメンバー全員が読めます。@ を入力すると宛先を指定できます。',
    offline: 'この端末に保存されたメッセージはありません',
  },
  errors: {
    refused: 'この現場に投稿する権限がありません',
    tooLong: 'メッセージは {{limit}} 文字以内にしてください',
    tooManyMentions: '宛先は {{limit}} 人以内にしてください',
  },
};
