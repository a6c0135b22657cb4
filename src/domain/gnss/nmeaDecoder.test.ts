import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildGga,
  buildGst,
  buildRtcmFrame,
  buildSentence,
  encodeText,
  joinBytes,
  splitBytes,
} from '../../../tests/support/receiver/gnssBytes';
import { formatSigma, getAccuracyReadout } from './accuracyReadout';
import { formatGga } from './ggaFormat';
import type { GnssEpoch } from './gnssEpoch';
import { createNmeaDecoder } from './nmeaDecoder';

const PROPERTY_OPTIONS = { seed: 183, numRuns: 200 };

function decodeChunks(...chunks: (string | Uint8Array)[]) {
  const epochs: GnssEpoch[] = [];
  const solutions: GnssEpoch[] = [];
  const decoder = createNmeaDecoder({
    initialTimestamp: Date.UTC(2025, 5, 1, 3),
    onEpoch: (epoch) => epochs.push(epoch),
    onSolution: (solution) => solutions.push(solution),
  });
  for (const chunk of chunks) decoder.push(typeof chunk === 'string' ? encodeText(chunk) : chunk);
  decoder.flush();
  return { epochs, solutions, epoch: epochs[0], satellites: decoder.getSatellites() };
}

function decodeBadgeText(...chunks: string[]) {
  const { status, sigmaH, sigmaV, basis } = getAccuracyReadout(decodeChunks(...chunks).solutions.at(-1));
  return [status, formatSigma(sigmaH), formatSigma(sigmaV), basis].join('|');
}

describe('fix and accuracy', () => {
  it('combines σlat and σlon from GST @acceptance-2', () => {
    expect(decodeBadgeText(buildGga(), buildGst())).toBe('fix|0.010 m|0.015 m|gst');
  });

  it.each([
    ['4', 'fix|0.020 m|0.030 m|estimate'],
    ['5', 'float|0.100 m|0.150 m|estimate'],
    ['2', 'dgps|0.500 m|0.750 m|estimate'],
    ['1', 'single|2.400 m|3.600 m|estimate'],
    ...['0', '6', '7', '8', ''].map((quality) => [quality, 'none|—|—|']),
  ])('estimates quality "%s" as %s', (quality, expected) => {
    expect(decodeBadgeText(buildGga({ quality }))).toBe(expected);
  });

  it.each([
    ['5.0', 'fix', undefined],
    ['5.1', 'fix', { ageSeconds: 5.1, isExpired: false }],
    ['30', 'fix', { ageSeconds: 30, isExpired: false }],
    ['35', 'single', { ageSeconds: 35, isExpired: true }],
  ])('treats a Fix with age %s as %s @acceptance-3', (age, status, delay) => {
    expect(getAccuracyReadout(decodeChunks(buildGga({ age })).epoch)).toMatchObject({ status, delay });
  });

  it.each([',,', '0.008,,0.015', '0.000,0.000,0.000'])(
    'does not read the σ fields "%s" as zero',
    (sigmas) => {
      expect(decodeBadgeText(buildGga(), buildGst(0, sigmas))).toBe('fix|0.020 m|0.030 m|estimate');
    },
  );

  it.each([
    ['', undefined],
    ['0.0', 0],
    ['01', 1],
  ])('reads the age "%s" as %s', (age, expected) => {
    expect(decodeChunks(buildGga({ age })).epoch.correctionAgeSeconds).toBe(expected);
  });

  it('drops a GST after 2 s, and when the quality changes', () => {
    expect(decodeBadgeText(buildGga(), buildGst(), buildGga({ second: 2 }))).toContain('gst');
    expect(decodeBadgeText(buildGga(), buildGst(), buildGga({ second: 3 }))).toContain('estimate');
    expect(decodeBadgeText(buildGga(), buildGst(), buildGga({ second: 1, quality: '1' }))).toContain(
      '2.400 m',
    );
  });
});

describe('position', () => {
  it('converts minutes to signed degrees', () => {
    const { position } = decodeChunks(buildGga({ position: '3630.0000000,S,14015.0000000,W' })).epoch;
    expect(position).toEqual({ lat: -36.5, lon: -140.25 });
  });

  it.each([',,,', '3661.0,N,14005.0,E', '9100.0,N,14005.0,E', '3606.0,,14005.0,E', '36e2,N,14005.0,E'])(
    'has no fix at "%s"',
    (position) => {
      expect(decodeChunks(buildGga({ position })).epoch).toMatchObject({
        status: 'none',
        position: undefined,
      });
    },
  );

  it("adds the receiver's separation, so that N = 33.515 gives 200.285", () => {
    const { ellipsoidalHeight } = decodeChunks(buildGga({ altitude: '203.7', separation: '30.1' })).epoch;
    expect(ellipsoidalHeight! - 33.515).toBeCloseTo(200.285, 6);
  });

  it('has no height without a separation', () => {
    expect(decodeChunks(buildGga({ separation: '' })).epoch.ellipsoidalHeight).toBeUndefined();
  });

  it.each([
    [{}, false],
    [{ position: '3606.00000,N,14005.25000,E' }, true],
    [{ altitude: '15.0' }, true],
  ])('flags too few decimals in %j: %s', (fields, expected) => {
    expect(decodeChunks(buildGga(fields)).epoch.hasLowResolution).toBe(expected);
  });

  it('reads a formatted GGA back within 0.1 mm', () => {
    const createAngle = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
    const property = fc.property(createAngle(90), createAngle(180), (lat, lon) => {
      const { position } = decodeChunks(
        formatGga({ source: 'receiver', timestamp: 0, status: 'fix', position: { lat, lon } }),
      ).epoch;
      expect(Math.abs(position!.lat - lat)).toBeLessThan(9e-10);
      expect(Math.abs(position!.lon - lon)).toBeLessThan(9e-10);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('epochs', () => {
  it('counts one GGA and nine GSV as one epoch', () => {
    const gsvSentences = Array.from({ length: 9 }, (_, index) =>
      buildSentence(`GPGSV,9,${index + 1},9,${index + 1},40,100,45`),
    );
    expect(decodeChunks(buildGga(), ...gsvSentences).epochs).toHaveLength(1);
  });

  it('stays labelled GST with GGA at 5 Hz and GST at 1 Hz', () => {
    const chunks = Array.from(
      { length: 20 },
      (_, index) => buildGga({ second: index / 5 }) + (index % 5 === 0 ? buildGst(index / 5) : ''),
    );
    const { epochs, solutions } = decodeChunks(...chunks);
    expect(epochs).toHaveLength(4);
    expect(new Set([...epochs, ...solutions.slice(1)].map(({ accuracy }) => accuracy?.basis))).toEqual(
      new Set(['gst']),
    );
  });

  it('gives each epoch the GST of its own second', () => {
    const { epochs } = decodeChunks(
      buildGga(),
      buildGst(),
      buildGga({ second: 1 }),
      buildGst(1, '0.3,0.4,0.9'),
    );
    expect(epochs.map(({ accuracy }) => accuracy?.sigmaH)).toEqual([0.01, 0.5]);
  });

  it.each([
    ['a change of quality', (index: number) => ({ second: index, quality: index % 2 === 0 ? '5' : '4' })],
    ['a gap', (index: number) => ({ second: 5 * index })],
  ])('waits for the GST that follows %s', (_name, getFields) => {
    const chunks = [0, 1, 2, 3]
      .map(getFields)
      .map((fields) => buildGga(fields) + buildGst(fields.second, '0.3,0.4,0.9'));
    expect(decodeChunks(...chunks).epochs.map(({ accuracy }) => accuracy?.sigmaH)).toEqual([
      0.5, 0.5, 0.5, 0.5,
    ]);
  });

  it('matches a GST that precedes its GGA, or that comes later in the second', () => {
    const listSigmas = (...chunks: string[]) =>
      decodeChunks(...chunks).epochs.map(({ accuracy }) => accuracy?.sigmaH);
    expect(listSigmas(buildGst(0, '0.3,0.4,0.9'), buildGga(), buildGst(1), buildGga({ second: 1 }))).toEqual([
      0.5, 0.01,
    ]);
    expect(
      listSigmas(
        buildGga({ second: 0.4, quality: '5' }),
        buildGst(0.4),
        ...[1, 1.2, 1.4].map((second) => buildGga({ second })),
        buildGst(1.4, '0.3,0.4,0.9'),
      ),
    ).toEqual([0.01, 0.5]);
  });

  it('counts a repeated block of sentences once, and an earlier recording again', () => {
    const chunks = [100, 101, 100, 101, 102, 0].map((second) => buildGga({ second }));
    expect(decodeChunks(...chunks).epochs).toHaveLength(4);
  });

  it('takes the date from the stream and crosses UTC midnight, which is 09:00 in Japan', () => {
    const midnightSecond = 21 * 3600;
    const { epochs } = decodeChunks(
      buildGga({ second: midnightSecond - 1 }),
      buildSentence('GNRMC,235959.00,A,3606.0,N,14005.0,E,0,0,310324,,,R'),
      buildGga({ second: midnightSecond }),
    );
    expect(epochs.map(({ timestamp }) => new Date(timestamp).toISOString())).toEqual([
      '2024-03-31T23:59:59.000Z',
      '2024-04-01T00:00:00.000Z',
    ]);
  });
});

describe('framing', () => {
  const sentences = [0, 1].flatMap((second) => [
    buildGga({ second }),
    buildGst(second),
    buildSentence('GQGSV,1,1,1,03,80,170,48,1'),
  ]);
  const expected = decodeChunks(sentences.join(''));

  it('drops a sentence with any one byte changed', () => {
    const bytes = encodeText(buildGga().trim());
    for (let index = 0; index < bytes.length; index += 1) {
      expect(decodeChunks(bytes.map((byte, offset) => (offset === index ? byte ^ 1 : byte))).epochs).toEqual(
        [],
      );
    }
  });

  it('gives the same result for a split at any byte', () => {
    const text = sentences.join('');
    expect(expected.epochs).toHaveLength(2);
    for (let index = 0; index < text.length; index += 1) {
      expect(decodeChunks(text.slice(0, index), text.slice(index))).toEqual(expected);
    }
  });

  it('ignores UBX, RTCM, truncated and overlong sentences in chunks of any size', () => {
    const payload = fc.uint8Array({ maxLength: 300, size: 'max' });
    const noise = fc.oneof(
      payload.map(buildRtcmFrame),
      payload.map((bytes) => Uint8Array.of(0xb5, 0x62, 0x02, 0x15, ...bytes)),
      fc.nat(80).map((length) => encodeText(buildGga({ quality: '1' }).slice(0, length))),
      fc.nat(600).map((length) => encodeText(`$GPGGA${','.repeat(length)}`)),
    );
    const property = fc.property(
      fc.tuple(...sentences.map(() => noise)),
      fc.integer({ min: 1, max: 244 }),
      (insertions, chunkLength) => {
        const bytes = joinBytes(
          sentences.flatMap((sentence, index) => [insertions[index], encodeText(sentence)]),
        );
        expect(decodeChunks(...splitBytes(bytes, chunkLength))).toEqual(expected);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns only finite numbers for arbitrary fields with a valid checksum', () => {
    const field = fc.oneof(
      fc.stringMatching(/^[-+.\dNSEWAe]{0,12}$/),
      fc.constantFrom('', '4', '9'.repeat(320)),
    );
    const property = fc.property(
      fc.nat(sentences.length - 1),
      fc.nat(14),
      field,
      (sentenceIndex, fieldIndex, text) => {
        const fields = sentences[sentenceIndex].slice(1, -5).split(',');
        fields[fieldIndex] = text;
        const result = decodeChunks(
          ...sentences.map((sentence, index) =>
            index === sentenceIndex ? buildSentence(fields.join()) : sentence,
          ),
        );
        // JSON has null for NaN and Infinity.
        expect(JSON.stringify(result)).not.toContain('null');
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('satellites', () => {
  const decodeSatellites = (...bodies: string[]) => decodeChunks(...bodies.map(buildSentence)).satellites;

  it('counts 6 satellites on one signal and 4 others on a second as 10', () => {
    const satellites = decodeSatellites(
      'GPGSV,2,1,06,01,10,010,40,02,20,020,41,03,30,030,42,04,40,040,43,1',
      'GPGSV,2,2,06,05,50,050,44,06,60,060,45,1',
      'GPGSV,1,1,04,07,10,100,40,08,20,110,41,09,30,120,42,10,40,130,43,6',
    );
    expect(satellites.map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('counts one satellite on two signals once, and skips empty groups', () => {
    expect(
      decodeSatellites(
        'GQGSV,1,1,01,03,80,170,48,,,,,1',
        'GQGSV,1,1,01,03,80,170,41,6',
        'GNGSA,A,3,03,,,,,,,,,,,,1,1,1,5',
      ),
    ).toEqual([
      {
        constellation: 'qzss',
        number: 3,
        elevationDegrees: 80,
        azimuthDegrees: 170,
        signalDbHz: 48,
        isUsed: true,
      },
    ]);
  });

  it('separates SBAS and QZSS from GPS under the talker GP', () => {
    const satellites = decodeSatellites('GPGSV,1,1,03,05,10,010,40,50,45,200,38,195,80,170,');
    expect(satellites.map(({ constellation, number }) => constellation + number)).toEqual([
      'gps5',
      'qzss3',
      'sbas37',
    ]);
  });

  it('removes a satellite that is no longer reported', () => {
    const laterChunks = Array.from(
      { length: 7 },
      (_, second) => buildGga({ second }) + buildSentence('GPGSV,1,1,01,02,10,010,40'),
    );
    const { satellites } = decodeChunks(buildSentence('GPGSV,1,1,01,01,10,010,40'), ...laterChunks);
    expect(satellites.map(({ number }) => number)).toEqual([2]);
  });
});
