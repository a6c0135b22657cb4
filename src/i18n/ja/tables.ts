export const tables = {
  errors: {
    ambiguousColumns:
      '{{line}}行目「{{value}}」のどの列が X・Y か判断できません。1行目に「点名,X,Y,H」の見出しを付けてください。',
    ambiguousNumber:
      '{{line}}行目 {{column}}列目の「{{value}}」は値を確定できません。桁区切りを付けず、-1234.567 の形にしてください。',
    ambiguousUnit:
      '座標値がすべて整数のため、単位を判断できません。点の範囲は、メートルなら {{meterExtent, number}} m、ミリメートルなら {{millimeterExtent, number(maximumFractionDigits: 1)}} m です。単位を選ぶか、1行目に「単位：mm」のように書いてください。',
    escapeCharacter:
      '{{line}}行目に、文字化けの原因になる見えない制御文字（ESC）があります。その行を入力し直すか、制御文字を除いて UTF-8 または Shift_JIS で保存してください。',
    extraCells:
      '{{line}}行目「{{value}}」は列が多すぎます。数値や点名にカンマが入っていないか確認してください。',
    geographic: '{{line}}行目の見出しは緯度・経度です。平面直角座標（X・Y）の表にしてください。',
    invalidNumber: '{{line}}行目 {{column}}列目の「{{value}}」は数値ではありません。値を直してください。',
    missingCoordinate: '{{line}}行目 {{column}}列目の座標が空です。値を入れるか、その行を削除してください。',
    nameTooLong: '{{line}}行目の点名「{{value}}」が長すぎます。{{limit}} 文字以内にしてください。',
    noCoordinates: '座標の行がありません。1行に1点ずつ、点名・X・Y を並べてください。',
    nulCharacter:
      '{{line}}行目に NUL 文字があります。ファイルが壊れているか、BOM なしの UTF-16 です。UTF-8 または Shift_JIS で保存し直してください。',
    outOfRange: '{{line}}行目 {{column}}列目の「{{value}}」は範囲外です。単位が m か確認してください。',
    simaAmbiguousPoint:
      '{{line}}行目の点番 {{number}} には座標の異なる点が複数あります。点番を振り直して出力してください。',
    simaDeletedColumn:
      '{{line}}行目「{{value}}」以降は列が1つ足りず、Y の位置に標高らしい値があります。削除した点名・X・Y の列を戻し、「A01,点番,点名,X,Y,標高,」の順にしてください。X・Y が正しい場合は、標高に「-」を入れてください。',
    simaFieldOrder:
      '{{line}}行目「{{value}}」は SIMA の列が足りないか、順序が違います。「A01,点番,点名,X,Y,標高,」の順にし、点名や標高が空でもカンマは残してください。',
    simaTruncated:
      'SIMA ファイルが途中で切れています（{{line}}行目からのデータに終了行 {{record}} がありません）。出力し直すか、再送を依頼してください。',
    unclosedQuote: '{{line}}行目の引用符（"）が閉じていません。引用符を直してください。',
  },
  diagnostics: {
    csvPointsOnly: 'CSV には点だけを書き出します。書き出さない線・文字など：{{count, number}} 件',
    simaArcsOmitted: '円・円弧は書き出しません：{{count, number}} 件',
    simaVerticesAdded:
      '測点でない頂点は、連番の点になります：{{count, number}} 点。不要な線はレイヤを外してください。',
    simaChords: '曲線を含む線は折れ線になります：{{count, number}} 件',
    simaSurfacesOmitted: 'TIN の面は書き出しません：{{count, number}} 件',
    simaUnknownLines:
      'SIMA のレコードでない行は読み込みません：{{count, number}} 行（最初は {{line}}行目の「{{value}}」）',
    simaNoHeightField:
      '標高の列がありません（{{line}}行目「{{value}}」）。最後の2つの数値が X・Y であることを確認してください。',
    simaZeroHeights: '標高がすべて 0.000 です。標高なしの意味で 0 を書くソフトもあります。',
    simaInvalidParcels:
      '構成点が不足、または座標データにない画地は読み込みません：{{count, number}} 件（最初は {{line}}行目の「{{value}}」）',
    simaLongNames: '16 バイトを超える点名は、ソフトによっては途中で切れます：{{count, number}} 点',
    simaNamesChanged: '名前のカンマと改行は「，」と空白に置き換えます：{{count, number}} 件',
    skippedRows: '座標でない行は読み込みません：{{total}} 行（最初は {{line}}行目の「{{value}}」）',
  },
};
