import { evaluateFixQuality } from './fixQuality';
import type { GnssEpoch } from './gnssEpoch';
import { createNmeaFramer, type NmeaSentence } from './nmeaFramer';
import { type GgaSentence, type GstSentence, parseGga, parseGst, parseTimestamp } from './nmeaSentences';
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
/** An epoch waits for its GST unless this many epochs in a row had none. */
const MAX_EPOCH_COUNT_WITHOUT_GST = 10;
/** A GGA up to this much older than the latest one is a duplicate. An older one begins another recording. */
const MAX_DUPLICATE_AGE_MS = 10_000;
/** The standard limits GGA field 7 to this value, and u-blox obeys it. */
const GGA_SATELLITE_LIMIT = 12;

/** The signed difference between two times of day, taking the shorter way across midnight. */
function subtractTimesOfDay(leftMs: number, rightMs: number): number {
  const difference = leftMs - rightMs;
  return difference - Math.round(difference / DAY_MS) * DAY_MS;
}

// Both functions return NaN for a missing sentence or time, and NaN fails every comparison.
type TimedSentence = GgaSentence | GstSentence | undefined;

function getUtcSecond(sentence: TimedSentence): number {
  return Math.floor((sentence?.timeOfDayMs ?? NaN) / 1000);
}

function subtractSentenceTimes(left: TimedSentence, right: TimedSentence): number {
  return subtractTimesOfDay(left?.timeOfDayMs ?? NaN, right?.timeOfDayMs ?? NaN);
}

/** `candidate` if it is recent enough for `gga` and nearer to it in time than `current`, or else `current`. */
function selectGst(
  gga: GgaSentence,
  candidate?: GstSentence,
  current?: GstSentence,
): GstSentence | undefined {
  const ageMs = Math.abs(subtractSentenceTimes(gga, candidate));
  const isNearer = !current || ageMs < Math.abs(subtractSentenceTimes(gga, current));
  return ageMs <= GST_RETENTION_MS && isNearer ? candidate : current;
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
  let pending: { gga: GgaSentence; gst?: GstSentence } | undefined;
  let epochCountSinceGst = Infinity;
  /** The first epoch waits for its whole second, which reveals the date and whether GST is sent. */
  let isFirstEpoch = true;

  function buildEpoch(gga: GgaSentence, gst: GstSentence | undefined): GnssEpoch {
    referenceTimestamp += subtractTimesOfDay(gga.timeOfDayMs ?? referenceTimestamp, referenceTimestamp);
    const { status, accuracy } = evaluateFixQuality(gga, gst);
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
    if (!pending) return;
    const epoch = buildEpoch(pending.gga, pending.gst);
    pending = undefined;
    isFirstEpoch = false;
    onEpoch(epoch);
  }

  /** The estimate for Fix meets the acceptance rule, so it must not replace a GST that is about to arrive. */
  function flushUnlessGstIsExpected(): void {
    if (!pending || isFirstEpoch) return;
    const hasOwnGst = getUtcSecond(pending.gst) === getUtcSecond(pending.gga);
    if (hasOwnGst || epochCountSinceGst > MAX_EPOCH_COUNT_WITHOUT_GST) flush();
  }

  function handleGga(gga: GgaSentence): void {
    const ageMs = subtractSentenceTimes(latestGga, gga);
    if (ageMs > 0 && ageMs <= MAX_DUPLICATE_AGE_MS) return;
    const isNewSecond = getUtcSecond(gga) !== getUtcSecond(latestGga);
    const hasQualityChanged = latestGga !== undefined && gga.quality !== latestGga.quality;
    if (isNewSecond || hasQualityChanged) flush();
    // The σ of a Fix must not describe the Single solution that follows it.
    if (hasQualityChanged && latestGst?.timeOfDayMs !== gga.timeOfDayMs) latestGst = undefined;
    if (gga.satelliteCount === GGA_SATELLITE_LIMIT) {
      gga.satelliteCount = Math.max(GGA_SATELLITE_LIMIT, satelliteTracker.getUsedCount());
    }
    latestGga = gga;
    const gst = selectGst(gga, latestGst);
    if (isNewSecond) {
      pending = { gga, gst };
      epochCountSinceGst += 1;
      satelliteTracker.advanceSecond();
    }
    onSolution?.(buildEpoch(gga, gst));
    flushUnlessGstIsExpected();
  }

  function handleGst(gst: GstSentence): void {
    latestGst = gst;
    epochCountSinceGst = 0;
    if (pending) pending.gst = selectGst(pending.gga, gst, pending.gst);
    if (latestGga && subtractSentenceTimes(latestGga, gst) === 0) onSolution?.(buildEpoch(latestGga, gst));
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
      default:
        referenceTimestamp = parseTimestamp(sentence) ?? referenceTimestamp;
    }
  }

  return { push: createNmeaFramer(handleSentence), flush, getSatellites: satelliteTracker.getSatellites };
}
