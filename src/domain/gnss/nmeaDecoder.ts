import { evaluateFixQuality } from './fixQuality';
import type { GnssEpoch } from './gnssEpoch';
import { createNmeaFramer, type NmeaSentence } from './nmeaFramer';
import {
  type GgaSentence,
  type GstSentence,
  parseGga,
  parseGst,
  parseRmcTimestamp,
  parseZdaTimestamp,
} from './nmeaSentences';
import { createSatelliteTracker, type Satellite } from './satellites';

interface NmeaDecoderOptions {
  /** Called once per UTC second, with the first GGA of that second and its GST. */
  onEpoch: (epoch: GnssEpoch) => void;
  /** Called for every GGA, and again when its GST arrives. For display. */
  onSolution?: (solution: GnssEpoch) => void;
  /** Supplies the date until the stream has an RMC or a ZDA. Default: the current time. */
  initialTimestamp?: number;
}

export interface NmeaDecoder {
  /** Accepts untrusted bytes in chunks of any size. */
  push(bytes: Uint8Array): void;
  /** Emits the epoch that still waits for its GST. Call it at the end of a log. */
  flush(): void;
  getSatellites(): Satellite[];
}

const DAY_MS = 86_400_000;
/** Receivers send GST less often than GGA. */
const GST_RETENTION_MS = 2000;
/** The standard limits GGA field 7 to this value, and u-blox obeys it. */
const GGA_SATELLITE_LIMIT = 12;

/** The signed difference between two times of day, taking the shorter way across midnight. */
function subtractTimesOfDay(leftMs: number, rightMs: number): number {
  const difference = leftMs - rightMs;
  return difference - Math.round(difference / DAY_MS) * DAY_MS;
}

function getUtcSecond({ timeOfDayMs }: GgaSentence): number {
  // NaN equals nothing, so each GGA without a time is its own epoch.
  return Math.floor((timeOfDayMs ?? NaN) / 1000);
}

/** Turns a receiver's byte stream into epochs. All times come from the stream, so a log replays exactly. */
export function createNmeaDecoder({
  onEpoch,
  onSolution,
  initialTimestamp = Date.now(),
}: NmeaDecoderOptions): NmeaDecoder {
  const satelliteTracker = createSatelliteTracker();
  let referenceTimestamp = initialTimestamp;
  let latestGga: GgaSentence | undefined;
  let latestGst: GstSentence | undefined;
  let pendingGga: GgaSentence | undefined;
  /** The first epoch waits for its whole second, which reveals the date and whether GST is sent. */
  let isFirstEpoch = true;

  function findGst({ timeOfDayMs }: GgaSentence): GstSentence | undefined {
    if (timeOfDayMs === undefined || latestGst?.timeOfDayMs === undefined) return undefined;
    const ageMs = Math.abs(subtractTimesOfDay(timeOfDayMs, latestGst.timeOfDayMs));
    return ageMs <= GST_RETENTION_MS ? latestGst : undefined;
  }

  function buildEpoch(gga: GgaSentence): GnssEpoch {
    referenceTimestamp += subtractTimesOfDay(gga.timeOfDayMs ?? referenceTimestamp, referenceTimestamp);
    const { status, accuracy } = evaluateFixQuality(gga, findGst(gga));
    const hasFix = status !== 'none';
    return {
      source: 'receiver',
      timestamp: referenceTimestamp,
      position: hasFix ? gga.position : undefined,
      ellipsoidalHeight: hasFix ? gga.ellipsoidalHeight : undefined,
      status,
      correctionAgeSeconds: gga.correctionAgeSeconds,
      accuracy,
      hdop: hasFix ? gga.hdop : undefined,
      satelliteCount: gga.satelliteCount,
      hasLowResolution: hasFix && gga.hasLowResolution,
    };
  }

  function flush(): void {
    if (!pendingGga) return;
    const epoch = buildEpoch(pendingGga);
    pendingGga = undefined;
    isFirstEpoch = false;
    onEpoch(epoch);
  }

  function flushUnlessGstIsExpected(): void {
    if (!pendingGga || isFirstEpoch) return;
    const gst = findGst(pendingGga);
    if (!gst || gst.timeOfDayMs === pendingGga.timeOfDayMs) flush();
  }

  function handleGga(gga: GgaSentence): void {
    const isNewSecond = !latestGga || getUtcSecond(gga) !== getUtcSecond(latestGga);
    const hasQualityChanged = latestGga !== undefined && gga.quality !== latestGga.quality;
    if (isNewSecond || hasQualityChanged || !isFirstEpoch) flush();
    // The σ of a Fix must not describe the Single solution that follows it.
    if (hasQualityChanged && latestGst?.timeOfDayMs !== gga.timeOfDayMs) latestGst = undefined;
    if (gga.satelliteCount === GGA_SATELLITE_LIMIT) {
      gga.satelliteCount = Math.max(GGA_SATELLITE_LIMIT, satelliteTracker.getUsedCount());
    }
    latestGga = gga;
    if (isNewSecond) {
      pendingGga = gga;
      satelliteTracker.advanceSecond();
    }
    onSolution?.(buildEpoch(gga));
    flushUnlessGstIsExpected();
  }

  function handleGst(gst: GstSentence): void {
    latestGst = gst;
    if (latestGga && latestGga.timeOfDayMs === gst.timeOfDayMs) onSolution?.(buildEpoch(latestGga));
    flushUnlessGstIsExpected();
  }

  function handleSentence(sentence: NmeaSentence): void {
    switch (sentence.type) {
      case 'GGA':
        return handleGga(parseGga(sentence));
      case 'GST':
        return handleGst(parseGst(sentence));
      case 'GSV':
        return satelliteTracker.addGsv(sentence);
      case 'GSA':
        return satelliteTracker.addGsa(sentence);
      case 'RMC':
        referenceTimestamp = parseRmcTimestamp(sentence) ?? referenceTimestamp;
        return;
      case 'ZDA':
        referenceTimestamp = parseZdaTimestamp(sentence) ?? referenceTimestamp;
    }
  }

  return { push: createNmeaFramer(handleSentence), flush, getSatellites: satelliteTracker.getSatellites };
}
