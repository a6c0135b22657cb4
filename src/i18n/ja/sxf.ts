export const sxf = {
  errors: {
    malformed: 'SXF ファイルの {{line}}行目（{{value}}）が壊れています。CAD で保存し直してください。',
    noSheet: 'SXF の用紙と図形がありません。CAD で SFC または P21 として保存し直してください。',
    tooManyReferences: '同じデータへの参照が多すぎて読み込めません。CAD で SFC として保存してください。',
  },
  diagnostics: {
    missingFigures: '定義のない複合図形は読み込みません：{{count, number}} 件（「{{name}}」など）',
    heightsOmitted: 'SXF は2次元のため、標高は書き出しません：{{count, number}} 件',
    flattenedSurfaces: 'TIN は標高のない三角形の線になります：{{count, number}} 件',
    mergedLayers: 'レイヤは {{limit}} までのため、残りは最後のレイヤにまとめます：{{count, number}} 件',
    apostrophesChanged: '円記号の直後のアポストロフィは「’」になります：{{count, number}} 件',
    lostColors: '{{limit}} 色を超えた色の図形は白になります：{{count, number}} 件',
  },
};
