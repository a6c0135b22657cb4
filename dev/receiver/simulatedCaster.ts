import { concatBytes } from '@/domain/bytes';
import type { CasterAccount } from '@/domain/ntrip/ntripRequest';
import { computeCrc24q } from '@/domain/ntrip/rtcmFramer';
import { runOnAbort, type StreamOpener } from '@/services/stream/byteStream';
import { createTimer } from '@/services/timer';

export const SIMULATED_CASTER: CasterAccount = {
  host: 'caster.example',
  port: 2101,
  user: 'demo',
  password: 'demo',
};
export const SIMULATED_VRS_MOUNTPOINT = 'VRS';

const STREAMS = [
  { name: SIMULATED_VRS_MOUNTPOINT, description: 'Network RTK', position: '0;0', requiresGga: true },
  { name: 'OKAZAKI', description: 'Okazaki', position: '34.95;137.17', requiresGga: false },
  { name: 'NAGAREYAMA', description: 'Nagareyama', position: '35.86;139.90', requiresGga: false },
  { name: 'TSUKUBA', description: 'Tsukuba', position: '36.10;140.09', requiresGga: false },
];

const SOURCE_TABLE = [
  'SOURCETABLE 200 OK',
  '',
  ...STREAMS.map(
    ({ name, description, position, requiresGga }) =>
      `STR;${name};${description};RTCM 3.2;1077(1);2;GNSS;DEMO;JPN;${position};${Number(requiresGga)};0;;none;B;N;9600;`,
  ),
  'ENDSOURCETABLE',
].join('\r\n');

/** An RTCM 3 frame with a valid CRC around `payload`. */
function buildRtcmFrame(payload: Uint8Array): Uint8Array {
  const message = concatBytes([Uint8Array.of(0xd3, payload.length >> 8, payload.length), payload]);
  const crc = computeCrc24q(message);
  return concatBytes([message, Uint8Array.of(crc >> 16, crc >> 8, crc)]);
}

/** An NTRIP 1 caster in memory. Its frames carry no observations. */
export const openSimulatedCaster: StreamOpener = async (listener, signal) => {
  const frameTimer = createTimer();
  const sendLine = (text: string): void => listener.onData(new TextEncoder().encode(`${text}\r\n`));

  function sendFrames(): void {
    frameTimer.start(1000, sendFrames);
    listener.onData(buildRtcmFrame(new Uint8Array(800)));
  }

  function handleRequest(request: string): void {
    const stream = STREAMS.find(({ name }) => request.startsWith(`GET /${name} `));
    if (!stream) return sendLine(SOURCE_TABLE);
    const credentials = btoa(`${SIMULATED_CASTER.user}:${SIMULATED_CASTER.password}`);
    if (!request.includes(`Basic ${credentials}\r\n`)) return sendLine('HTTP/1.0 401 Unauthorized');
    sendLine('ICY 200 OK');
    if (!stream.requiresGga) sendFrames();
  }

  runOnAbort(signal, frameTimer.stop);
  return {
    maxWriteLength: Infinity,
    async write(bytes) {
      const text = new TextDecoder().decode(bytes);
      if (text.startsWith('GET ')) handleRequest(text);
      else if (!frameTimer.isPending()) sendFrames();
    },
  };
};
