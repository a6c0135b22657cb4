export const coordinates = {
  title: '座標設定',
  menuDescription: '測地系、CLAS の地殻変動補正、離島の標高',
  frames: { jgd: '世界測地系（測地成果2024）', local: '任意座標' },
  system: {
    title: '座標系',
    zone: '平面直角座標',
    zoneValue: '{{zone}}系（{{numeral}}）EPSG:{{epsgCode}}',
    frame: '座標の基準',
    hints: {
      jgd: 'CLAS など今期座標の補正情報には、補正パラメータか既知点によるシフトが必要です。元期座標のネットワーク型 RTK には不要です。',
      local:
        '今期座標を補正せずに保存します。公共座標とは最大 2.6 m ずれるため、公共座標の杭打ちには使えません。すべての出力と帳票に「任意座標」と明記されます。',
    },
    confirmTitle: '座標の基準を変更しますか？',
    confirmMessage:
      '{{frame}}\n{{hint}}\n\n自分が観測した点は再計算されます。手入力・取込の座標は変わりません。',
    confirm: '変更する',
  },
  files: {
    title: '地殻変動補正パラメータ',
    description:
      '国土地理院が公開する SemiDyna・POS2JGD ファイル（.par）で今期座標を元期に補正します。組織内で共有され、オフラインでも使えます。',
    empty: 'まだ取り込まれていません',
    import: 'パラメータを取り込む',
    imported: '{{name}} を取り込みました',
    period: '{{from}}〜{{until}}',
    valid: '適用期間内',
    notValid: '適用期間外',
    notDownloaded: '未ダウンロード',
    delete: '{{name}} を削除',
    deleteTitle: '{{name}} を削除しますか？',
    deleteMessage: '組織の全員がこのファイルで観測できなくなります。保存済みの点の座標は変わりません。',
  },
  shift: {
    title: '既知点によるシフト',
    description:
      'パラメータがない場合は、成果のある点を1点観測します。求めたシフト量は1年間、この現場でパラメータより優先されます。',
    noKnownPoints: '先に既知点の座標を手入力するか取り込んで、この工区に登録してください。',
    knownPoint: '既知点',
    value: 'シフト量（m）',
    validUntil: '有効期限',
    measure: 'シフト量を観測',
    confirmTitle: 'このシフト量を使いますか？',
    confirmMessage: '{{shift}} m\n今後、この現場の今期座標すべてに加算されます。',
    confirm: '使用する',
    outdated:
      '既知点の座標が変更されました。シフト量と、それを使って自分が観測した点を再計算します。他のメンバーの点は、本人が点の詳細から再計算できます。',
    recompute: 'シフト量を再計算',
    remove: 'シフトを解除',
    removeTitle: 'シフトを解除しますか？',
    removeMessage: '保存済みの点の座標は変わりません。',
  },
  heights: {
    title: '標高',
    geoid: 'ジオイド',
    credit: 'ジオイド2024（JPGEO2024）© 国土地理院、CC BY 4.0。形式を変換して使用しています。',
    offset: '基準面補正量',
    notSet: '未設定',
    offsetHint:
      '沖縄・奄美・トカラ列島と八丈島以南の離島は標高の基準が異なるため、国土地理院の基準面補正量を入力するまで標高を求めません。それ以外の地域では使いません。',
    editOffset: '基準面補正量を設定',
    recomputeHint:
      '自分が観測した点の標高は再計算されます。他のメンバーの点は、本人が点の詳細から再計算できます。',
  },
  missingHeight: {
    not_reported: '標高なし：利用できる高さが出力されていません。',
    outside_geoid: '標高なし：JPGEO2024 の範囲外です。',
    island_datum: '標高なし：座標設定でこの島の基準面補正量を入力すると計算されます。',
  },
  readOnly: 'この設定を変更するには編集権限が必要です。',
  errors: {
    epochCorrectionMissing:
      'この補正情報は今期座標のため、公共座標と最大 2.6 m ずれます。{{date}} に適用できる補正パラメータを取り込むか、既知点でシフト量を観測するか、現場を任意座標にしてください。',
    outsideParameterFile:
      '{{name}} にはこの位置の補正量がありません。既知点でシフト量を観測するか、現場を任意座標にしてください。',
    referenceSourceInLocalSite:
      'この現場は任意座標（今期）ですが、補正情報は元期座標です。座標が混在しないよう、現場の座標の基準か補正情報を変更してください。',
    frameMismatch:
      '{{name}} は現在の現場と異なる座標の基準で観測されています。既知点によるシフトを設定するか、座標の基準を戻してから再試行してください。',
    frameInUse:
      '他のメンバーが観測した点、または元期座標で観測した点があるため、座標の基準を変更できません。他のメンバーの点は、所有者を自分に変更してもらうと再計算できます。',
    frameHasResults:
      '復元計算・計算点・杭打ち点（{{name}} など {{total}} 件）は観測点と一緒に再計算できないため、座標の基準を変更できません。変更するには、これらを削除し、変更後に計算し直してください。',
    shiftTooLarge:
      '{{name}} から {{distance}} m 離れており、地殻変動量を超えています。点の取り違え、座標、アンテナ高を確認してください。',
    shiftOutdated:
      'シフト量を求めた後に、既知点 {{name}} の座標が変更されました。座標設定でシフト量を再計算してください（編集者か責任者なら誰でも実行できます）。',
    shiftNotNeeded: 'この補正情報は元期座標のため、シフトは不要です。',
    unknownParameterFile:
      'SemiDyna・POS2JGD のパラメータファイルではありません。国土地理院のファイルを展開し、.par ファイルを選んでください。',
    missingValidityPeriod:
      'ファイルのヘッダーに適用期間がありません。国土地理院からダウンロードし直してください。',
    invalidParameterRecord:
      'パラメータファイルの {{line}} 行目が壊れています。国土地理院からダウンロードし直してください。',
    geoidUnavailable: 'ジオイドモデルを読み込めませんでした。通信状態を確認して、もう一度観測してください。',
  },
};
