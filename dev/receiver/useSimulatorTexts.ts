import { useTranslation } from 'react-i18next';

const japanese = {
  title: 'シミュレーター',
  connect: '模擬受信機を接続',
  walk: '点へ移動',
  walkToTarget: '杭打ち点へ',
  typeCoordinates: '座標を入力…',
  move: '移動',
  groundMarker: '現地の境界標',
  storedPoint: '登録済みの点',
  fix: '測位解',
  correctionAge: '補正遅延',
  timeScale: '時間の速さ',
  ggaRate: 'GGA の出力頻度',
  output: '受信機の状態',
  outputs: { on: '送信中', silent: '無応答', off: '電源オフ' },
  bluetoothStates: { on: 'オン', off: 'オフ', denied: '許可なし' },
  hasGst: 'GST を出力',
  hasFloatPeriods: '10 秒ごとに Float へ低下',
  hasNoise: '位置のばらつき',
  hasLowResolution: 'NMEA の桁数不足',
  replay: 'ログを再生',
  stopReplay: '再生を停止',
  poleHeight: 'アンテナ高',
};

const english: typeof japanese = {
  title: 'Simulator',
  connect: 'Connect simulator',
  walk: 'Walk to…',
  walkToTarget: 'To target',
  typeCoordinates: 'Type coordinates…',
  move: 'Walk',
  groundMarker: 'Marker in the ground',
  storedPoint: 'Stored point',
  fix: 'Fix type',
  correctionAge: 'Correction age',
  timeScale: 'Clock speed',
  ggaRate: 'GGA rate',
  output: 'Receiver state',
  outputs: { on: 'Sending', silent: 'Silent', off: 'Powered off' },
  bluetoothStates: { on: 'On', off: 'Off', denied: 'Denied' },
  hasGst: 'Send GST',
  hasFloatPeriods: 'Drop to Float every 10 s',
  hasNoise: 'Position noise',
  hasLowResolution: 'Too few decimals',
  replay: 'Replay a log',
  stopReplay: 'Stop replay',
  poleHeight: 'Antenna height',
};

/** These texts are not i18next resources, which would put them in the production bundles. */
export function useSimulatorTexts(): typeof japanese {
  return useTranslation().i18n.language === 'ja' ? japanese : english;
}
