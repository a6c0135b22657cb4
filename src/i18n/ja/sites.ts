export const sites = {
  title: '現場一覧',
  search: '現場名で検索',
  newSite: '新しい現場',
  members: 'メンバー',
  empty: {
    title: '担当の現場はまだありません',
    member: '管理者が工区の権限を付与すると、ここに表示されます。',
    admin: '「新しい現場」から最初の現場と工区を作成してください。',
  },
  columns: { name: '現場名', zone: '座標系', progress: '進捗', onHold: '保留', lastActivity: '最終更新' },
  sortBy: '{{column}}で並べ替え',
  noProcesses: '工程なし',
  onHold: '保留 {{total}} 件',
  lastActivity: '最終更新 {{time}}',
  unavailable: {
    title: 'この現場は開けません',
    message: '現場が削除されたか、権限がありません。管理者に確認してください。',
  },
  noSections: 'この現場には工区がありません',
  section: '工区',
  readOnly: '閲覧のみ',
  leaveSite: '現場一覧へ',
  export: {
    title: '現場データの一括出力',
    description: 'すべての記録とファイルを ZIP に',
    explanation:
      '閲覧できるすべての工区の記録（観測の生データ、図面、進捗、チャットを含む）を、他のソフトで読める JSON と CSV にして、1つの ZIP に保存します。',
    tables: { points: '測点', features: '図形', restoration_jobs: '境界復元', photos: '写真' },
    media: '写真・ファイル',
    mediaDescription: '写真の原本、チャットの画像、3Dモデル、背景画像を含めます',
    action: 'ZIP を出力',
    unavailable: '記録をもれなく出力するため、接続して同期が終わってから実行してください。',
    complete: '出力しました。',
    missingFiles:
      '出力しました。他の端末から未送信のファイル {{total}} 件は含まれていません（一覧は missing_files.json）。',
  },
  menu: {
    title: 'メニュー',
    groups: { survey: '測量', boundary: '境界', data: 'データ', site: '現場・設定' },
    editSite: '現場と工区の編集',
    editSiteDescription: '現場名、座標系、工区',
  },
};
