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
  },
};
