export const formats = {
  errors: {
    tooManyEntities:
      '図形が多すぎます（上限 {{limit, number}} 個）。CADで必要な範囲やレイヤだけを書き出してください。',
    tooManyVertices:
      '頂点が多すぎます（上限 {{limit, number}} 点）。CADで必要な範囲やレイヤだけを書き出してください。',
    cyclicNesting:
      'ブロック（部品）「{{name}}」が自分自身を参照しています。CADで図面を修復するか、このブロックを削除して保存し直してください。',
    nestingTooDeep:
      'ブロック（部品）「{{name}}」の入れ子が {{limit}} 段を超えています。CADでブロックを分解して保存し直してください。',
    expansionTooLarge:
      'ブロック（部品）「{{name}}」の入れ子や配列を展開すると図形が多くなりすぎます。CADでこのブロックを削除するか、必要な範囲だけを書き出してください。',
    truncatedFile: 'ファイルが途中で切れています。もう一度コピーするか、書き出し直してください。',
    invalidNumber:
      '{{line}} 行目の「{{value}}」を座標や数値として読めません。値を修正するか、書き出し直してください。',
    binaryDxf:
      'バイナリ形式のDXFは読み込めません。CADでテキスト（ASCII）形式のDXFとして保存し直してください。',
    invalidGroupCode:
      'DXFの {{line}} 行目が壊れています（グループコードがありません）。CADで保存し直してください。',
    invalidXml: 'XMLの {{line}} 行目に書式の誤りがあります。作成したソフトで書き出し直してください。',
    xmlTooDeep: 'XMLの入れ子が {{limit}} 段を超えています。作成したソフトで書き出し直してください。',
    unexpectedXmlRoot:
      'この種類のXML（{{name}}）は読み込めません。LandXML、地図XML、JSIMAのファイルを選んでください。',
    unsupportedUnit: '単位「{{name}}」には対応していません。メートル単位で書き出し直してください。',
    missingCoordinateSystem: '地図XMLの座標系を読み取れません。配布元からダウンロードし直してください。',
    archiveTooLarge:
      '展開後のサイズが {{limit}} MB を超えています。ZIPを展開し、必要なファイルだけを選んでください。',
    damagedArchive: 'ZIPが壊れているか、途中で切れています。もう一度ダウンロードまたはコピーしてください。',
    unsupportedArchive:
      'パスワード付き、特殊な圧縮方式、または何重にも圧縮されたZIPは開けません。展開してから中のファイルを選んでください。',
  },
  diagnostics: {
    coordinatesOutOfRange: '座標が無効な図形 {{count, number}} 個を除きました。',
    paperSpaceSkipped: 'レイアウト（ペーパー空間）の図形 {{count, number}} 個を除きました。',
    invisibleSkipped: '非表示の図形・面 {{count, number}} 個を除きました。',
    curvesApproximated: 'スプライン・楕円・緩和曲線 {{count, number}} 本を折れ線で近似しました。',
    hatchesOutlined: 'ハッチング・塗りつぶし {{count, number}} 個を、輪郭線として読みました。',
    symbolsReadAsPoints: '点名が添えられた円や記号 {{count, number}} 個を、その中心の点として読みました。',
    missingBlock:
      '定義がないブロックや外部参照 {{count, number}} 個（「{{name}}」など）を除きました。CADで外部参照をバインドしてください。',
    inchUnitIgnored:
      '図面の単位設定はインチですが、CADの初期値とみなして換算していません。単位を確認してください。',
    incompleteGeometry:
      '構成点や線を特定できない図形 {{count, number}} 個（「{{name}}」など）の全部または一部を除きました。',
    parcelNotClosed: '閉じていない画地 {{count, number}} 個（「{{name}}」など）を線として読み込みました。',
    zeroAreaRing: '面積が 0 の筆や中抜き {{count, number}} 個（「{{name}}」など）を除きました。',
    fillerParcelsSkipped: '「地区外」「別図」の区画 {{count, number}} 個を除きました。',
    digitizedParcels:
      '{{count, number}} 筆の座標は図上測量（地図からの読み取り）による値です。現地の境界とずれることがあります。',
    unknownDatum:
      'ファイルの座標系（{{name}}）は、世界測地系の平面直角座標系と確認できません。作成者に確認してください。',
    heightsConverted: '{{name}} の標高に {{offset}} m を加えて T.P. に換算しました。',
    heightsNotConverted: '標高の基準は {{name}} です。T.P. との差がファイルにないため換算していません。',
    diameterUnitAssumed:
      '管径の単位がファイルにないため、{{count, number}} 本の管で単位を推定しました。管径を確認してください。',
    linesOmitted:
      'J-LandXMLには線・画地・管路 {{count, number}} 個を出力できません。必要な場合は LandXML 1.2 を選んでください。',
    textsOmitted: '文字は書き出しません：{{count, number}} 件',
    textsTruncated: '{{limit}} バイトを超える文字は末尾が切れます：{{count, number}} 件',
    notesOmitted: '備考は書き出しません：{{count, number}} 点',
    lineNamesOmitted: '線・面の名称は書き出しません：{{count, number}} 件',
    pipesOutsideNetwork:
      '標高や管径のない管路と曲線を含む管路は、管網ではなく線になります：{{count, number}} 件',
    pipeDiametersOmitted: '管路は管径のない線になります：{{count, number}} 件',
    lineHeightsOmitted: '円弧や標高のない頂点を含む線は、標高なしになります：{{count, number}} 件',
    unknownHeightsAsZero: '標高のない点は、CAD では Z=0 になります：{{count, number}} 点',
    holesSeparated: '画地の中抜きは、別の閉じた線になります：{{count, number}} 件',
    namesSuffixed:
      '重複する点名・地番・線名 {{count, number}} 個（「{{name}}」など）には「_2」などの番号が付きます。',
    layersRenamed:
      'DXFの制限により、レイヤ名 {{count, number}} 個が変わります（「{{name}}」→「{{newName}}」など）。',
    charactersEscaped:
      'Shift_JISにない文字 {{count, number}} 種類（「{{character}}」など）はUnicodeの番号で出力されます。CADによっては表示できません。',
  },
};
