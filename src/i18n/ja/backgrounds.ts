export const backgrounds = {
  title: '背景図',
  description: 'オルソ画像・全体図・地番図',
  types: { ortho: 'オルソ画像', basemap: '全体図', parcel: '地番図' },
  preview: '画像のプレビュー',
  showOnMap: '地図で見る',
  availableOffline: '端末に保存済み',
  downloading: 'ダウンロード中',
  layerPanelHint: '表示・非表示と不透明度は、地図のレイヤーで切り替えます。',
  empty: {
    title: '背景図はありません',
    editor: 'オルソ画像や全体図を追加すると、すべての工区で測点の下に表示されます。',
    viewer: '編集者が背景図を追加すると、ここに表示されます。',
  },
  delete: { title: '「{{name}}」を削除しますか？', message: '全員の地図から消えます。測点は変わりません。' },
  add: {
    title: '追加',
    ortho: { title: 'オルソ画像を追加', description: 'GeoTIFF、またはワールドファイル付きの画像' },
    basemap: { title: '全体図を追加', description: '平面図の画像を既知点2点で位置合わせ' },
    parcel: { title: '地番図を取り込む', description: '地図XML（JPGIS）、JSIMA' },
  },
  choose: {
    ortho: {
      title: 'GeoTIFF・JPEG・PNG',
      message: 'ワールドファイル（.tfw・.jgw・.pgw）や .prj がある場合は、画像と一緒に選んでください。',
    },
    basemap: {
      title: 'JPEG・PNG・TIFF',
      message: '座標のわかる点が2点以上ある図面を選んでください。PDFは先に画像として保存します。',
    },
    action: 'ファイルを選ぶ',
    reading: '画像を読み込み中',
    readOnly: '背景図の追加には編集者の権限が必要です',
    limits:
      '{{megabytes}} MBまで。長辺が{{pixels, number}}ピクセルを超える画像は縮小します。広い現場で細部を残すには、範囲を分けて追加してください。',
  },
  systems: {
    plane: '平面直角 {{zone}}系（{{datum}}）',
    utm: 'UTM {{zone}}帯（{{datum}}）',
    geographic: '緯度経度（{{datum}}）',
    webMercator: 'Webメルカトル（{{datum}}）',
    tokyo: '日本測地系（旧座標）',
    siteZone: 'この現場の座標系',
  },
  place: {
    system: '画像の座標系',
    systemHint: 'ファイルに座標系の記載がありません。作成時の座標系を選んでください。',
    converted: 'この現場の{{zone}}系に変換しました。',
    otherDatum:
      '{{datum}}の座標は、この現場のJGD2011/2024と数mずれることがあります。既知点2点で合わせてください。',
    localFrame:
      'この現場は任意座標のため、画像の座標と数mずれることがあります。既知点2点で合わせてください。',
    confirmDatum: 'この現場と同じ座標で作成した画像です',
    confirmDatumHint: '現場の基準点や同じ補正情報で作成した場合に限ります。ずれを補正せずに配置します。',
    addAnyway: 'このまま追加',
    noPointInside: '画像の範囲に測点がありません',
    nearestPoint:
      '最も近い測点は画像の中心から{{meters, number}}\u00a0mです。座標系とX・Yの順を確かめてください。日本測地系の座標は約450\u00a0mずれます。',
    checkPoints: '現場の測点を画像に重ねています。位置が合っているか確かめてください。',
    useKnownPoints: '既知点2点で合わせる',
    chooseAgain: 'ファイルを選び直す',
    extent: '範囲（横 × 縦）',
    resolution: '地上画素寸法',
    name: '名称',
    save: '地図に追加',
  },
  known: {
    title: '位置合わせに使う既知点',
    point: '既知点{{number}}',
    completePoint: '既知点{{number}}（済）',
    pressHint: '画像を拡大して、既知点の位置を押してください。2点はなるべく離します。',
    coordinateHint: '測点を選ぶか、座標を入力します。画像を押し直すと位置を直せます。',
    surveyPoint: '測点',
    x: 'X（北）',
    y: 'Y（東）',
    next: '既知点2へ',
  },
  errors: {
    noImage: 'TIFF、JPEG、PNGのいずれかの画像を選んでください。ワールドファイルは画像と同時に選びます。',
    severalImages: '画像は1枚ずつ追加してください。',
    sidecarName: '「{{name}}」は画像「{{imageName}}」と名前が違います。同じ名前のファイルを選んでください。',
    sidecarTooLarge: '「{{name}}」は位置情報のファイルとしては大きすぎます。ファイルを確かめてください。',
    worldFileValue:
      'ワールドファイルの{{line}}行目「{{text}}」を数値として読めません。1行に数値を1つ、小数点は「.」で書きます。',
    worldFileLength: 'ワールドファイルには数値が6個必要ですが、{{total}}個あります。',
    worldFileMirrored:
      'このワールドファイルでは画像が裏返るか、つぶれます。通常、1行目は正、4行目は負の値です。',
    noGeoreference:
      'この画像には位置情報がありません。ワールドファイルと一緒に選び直すか、既知点2点で合わせてください。',
    tokyoDatum:
      '日本測地系（旧座標）の画像は約450\u00a0mずれるため、そのままでは配置できません。JGD2011に変換するか、既知点2点で合わせてください。',
    unsupportedSystem:
      '座標系 EPSG:{{epsgCode}} には対応していません。平面直角座標系で書き出すか、既知点2点で合わせてください。',
    outsideZone: '画像の位置が、この現場の{{zone}}系の範囲外になります。座標と座標系を確かめてください。',
    extentTooLarge:
      '範囲が広すぎて正確に変換できません。平面直角座標の{{zone}}系で書き出すか、範囲を分けてください。',
    marksTooClose: '画像上の2点が近すぎます。もっと離れた既知点を選んでください。',
    sameCoordinates: '2点の座標がほぼ同じです。別の既知点を指定してください。',
    unsupportedCompression:
      'このTIFFの圧縮形式（FAX形式など）は読めません。LZW圧縮のTIFFかPNGで保存し直してください。',
    notPicture: 'このTIFFは標高などの数値データです。オルソ画像（RGB）のファイルを選んでください。',
    tooManyPixels: '画像が{{limit}}メガピクセルを超えています。解像度を下げるか、範囲を分けてください。',
    outOfMemory:
      'この端末ではメモリが足りず、画像を読み込めません。PCから追加するか、画像を小さくしてください。',
  },
};
