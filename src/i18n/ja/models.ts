export const models = {
  title: '3D',
  add: 'モデルを追加',
  limit: 'PLY・SPLAT・SPZ\n{{megabytes}} MB・{{splatCount, number}}点まで',
  empty: {
    title: 'この工区の3Dモデルはありません',
    editor: '3Dガウシアンスプラッティングのファイルを追加すると、現場を立体で確認できます。',
    viewer: '編集者がモデルを追加すると、ここに表示されます。',
  },
  viewer: {
    downloading: 'ダウンロード中',
    opening: 'モデルを開いています',
    unavailable: 'モデルを表示できません',
    hint: 'ドラッグで回転',
    zoomIn: '拡大',
    zoomOut: '縮小',
    resetView: '視点をリセット',
    cycleUpAxis: '上方向を切り替え',
  },
  delete: { title: '「{{name}}」を削除しますか？', message: '全員の端末から削除され、元に戻せません。' },
  errors: {
    unsupportedFormat: '.ply、.splat、.spz のいずれかのファイルを選んでください。',
    notGaussian:
      'このPLYは通常の点群またはメッシュです。ガウシアンスプラッティング形式で書き出してください。',
    damaged: 'モデルのファイルが壊れているか、途中で切れています。書き出し直して追加してください。',
    tooManySplats:
      'スプラットが{{total, number}}点あります。{{limit, number}}点以下に間引くか、範囲を分けてください。',
    webglUnavailable: 'この端末では3D表示（WebGL 2）を利用できません。OSまたはブラウザーを更新してください。',
    viewerStopped:
      '3D表示が停止しました。メモリ不足の可能性があります。ほかのアプリを閉じて再試行してください。',
  },
};
