export const measure = {
  measurePoint: '点を観測',
  measure: '観測',
  preparing: '準備しています…',
  openReceiver: '受信機を開く',
  measureAgain: '再測する',
  antenna: {
    title: '観測の準備',
    label: 'アンテナ高',
    hint: 'ポールの石突からアンテナ位相中心までの高さです。受信機側で差し引いている場合は 0 を入力します。',
    summary: 'アンテナ高 {{height}} m',
    notSet: 'アンテナ高 未設定',
    submit: '観測を開始',
  },
  setup: {
    title: '次の観測点',
    next: '次点',
    frameProblem: '座標設定が必要',
    frameProblemDetail: '現在地は非表示',
  },
  defaults: {
    title: '観測条件',
    epochCount: '平均するエポック数',
    epochCountHint: '1秒に1エポックを取得します',
    twoSets: '2セット観測',
    twoSetsDescription: 'セット間較差を点検し、平均値を採用します',
    horizontalTolerance: 'X・Yの許容範囲',
    verticalTolerance: '標高の許容範囲',
    toleranceHint: '許容範囲は、セット間較差と既知点での点検に使います。',
    oneSetSummary: '{{epochCount}}エポック × 1セット',
    twoSetSummary: '{{epochCount}}エポック × 2セット',
    toleranceSummary: '許容 X・Y {{horizontal}} mm、H {{vertical}} mm',
  },
  observing: {
    title: '{{name}} を観測中',
    set: '{{setNumber}}セット目',
    progress: '取得したエポック',
    scatter: 'ばらつき',
    scatterPlot: '平均位置からの各エポックのずれ（外側の円は {{radius}} mm）',
    holdStill: 'ポールを鉛直に保ってください',
    belowLimit: '一時停止中：{{fix}}、H {{sigma}} m',
    belowLimitMessage: 'そのままお待ちください。精度が回復すると再開します。',
    noSignal: '一時停止中：測位なし',
    noSignalMessage: '受信機の電源と接続を確認してください。測位が戻ると再開します。',
    confirmed: '{{fix}} を許容',
    continueAs: '{{fix}} のまま続行',
    lowResolution: '受信機の NMEA の桁数が足りず、cm 級の精度になりません。高精度出力を有効にしてください。',
  },
  prompts: {
    no_receiver: {
      title: '受信機が接続されていません',
      message: '観測するには RTK 受信機を接続してください。',
    },
    no_fix: {
      title: 'まだ測位できていません',
      message: '上空の開けた場所で、右下に精度が表示されるまでお待ちください。',
    },
    phone_only: {
      title: '端末の GPS で観測しますか？',
      message: '受信機が接続されていません。精度は約 {{sigma}} m で、標高なしの Single として保存されます。',
      confirm: '端末の GPS で観測',
    },
    below_limit: {
      title: '精度不足のまま観測しますか？',
      message:
        '現在は {{fix}}、H {{sigma}} m です。基準は Fix かつ H {{limit}} m 以下です。このまま観測すると、実際の測位状態と精度で保存されます。',
      confirm: 'このまま観測',
      wait: 'Fix を待つ',
    },
    frame_problem: { title: '先に座標の設定が必要です', open: '座標設定を開く' },
    pole_moved: {
      title: 'ポールが動きました',
      message: '観測中に位置がずれたため、このセットを破棄しました。ポールを据え直してください。',
    },
    second_set: {
      title: '1セット目が完了しました',
      message:
        '受信機を再初期化し（Fix が外れるまでアンテナを覆います）、再び Fix したら同じ点にポールを据えてください。',
      start: '2セット目を開始',
    },
    sets_differ: {
      title: 'セット間較差が過大です',
      message: 'ミス Fix の可能性があります。このまま平均値を保存すると、許容範囲外として記録されます。',
      confirm: 'このまま保存',
    },
    save_failed: { title: '観測点はまだ保存されていません', discard: '観測を破棄', retry: 'もう一度保存' },
  },
  farFromSite: {
    far_from_points: {
      title: '現場から {{distance}} km 離れています',
      message:
        '近くにこの現場の点がありません。開いている現場と座標系（{{zone}}系）を確認してください。手入力の場合は X と Y の順序も確認してください。',
    },
    outside_zone: {
      title: '{{zone}}系の範囲外です',
      message: '座標系の原点から {{distance}} km 離れています。開いている現場と座標系を確認してください。',
    },
    confirm: 'このまま続行',
  },
  check: {
    title: '既知点で点検',
    action: '点検',
    knownPoint: '既知点',
    hint: '選んだ既知点にポールを据えてください。観測値は点検の記録として残ります。',
    start: '点検を開始',
    nameSuffix: '-点検',
    done: '完了',
    result: '{{name}} の点検結果',
    resultMessage: '観測値 − 成果値',
  },
  difference: { within: '許容範囲内', over: '許容範囲外', limit: '許容 {{limit}} mm' },
  undatedLog: 'ログに日付（RMC・ZDA）がないため、{{name}} の適用期間内の観測とみなします。',
  errors: {
    noGga: 'チェックサムの正しい GGA センテンスがログにありません。',
    noAcceptedEpoch:
      '保存には Fix、H 0.050 m 以下、補正遅延 30 秒以内が必要です。ログの最良の状態は {{fix}}（H {{sigma}}、補正遅延 {{age}} 秒）です。',
    tooFewEpochs: '同じ位置で Fix かつ H 0.050 m 以下のエポックが足りません（{{actual}} / {{expected}}）',
  },
};
