export const settings = {
  title: '設定',
  description: '言語、観測の既定値、サインアウト',
  account: { organization: '組織', email: 'メール' },
  language: { title: '言語', device: '端末に合わせる' },
  about: {
    title: '杭守について',
    description: 'バージョン、データの出典、ライセンス',
    version: 'バージョン {{version}}',
    creditsTitle: 'データの出典',
    credits: {
      geoid:
        'ジオイド高：国土地理院「ジオイド2024 日本とその周辺」（JPGEO2024、CC BY 4.0）の形式を変換して使用しています。',
      deformation: '地殻変動補正：利用者が取り込んだ国土地理院のパラメータファイルを使用します。',
      parcels: '筆界の背景図：利用者が取り込んだ法務省の登記所備付地図データなどを使用します。',
      basemap: '背景地図：© Mapbox、© OpenStreetMap contributors、© Maxar',
    },
    licensesTitle: 'オープンソースライセンス',
  },
};
