import GPS from 'gps';
import { describe, expect, it } from 'vitest';
import { getAccuracyReadout } from '@/domain/gnss/accuracyReadout';
import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import { createNmeaDecoder } from '@/domain/gnss/nmeaDecoder';
import { createNmeaFramer } from '@/domain/gnss/nmeaFramer';
import { parseGga } from '@/domain/gnss/nmeaSentences';
import { createNtripResponseParser } from '@/domain/ntrip/ntripResponse';
import { createRtcmFramer } from '@/domain/ntrip/rtcmFramer';
import { listMountpoints } from '@/domain/ntrip/sourceTable';
import { splitLogBySecond } from '../../dev/receiver/splitLogBySecond';
import { encodeText, splitBytes } from '../support/receiver/gnssBytes';
import { readTestData, readTestTable } from './testData';

const readPackets = (file: string) => splitBytes(readTestData(`nmea/${file}`), 20);

function formatCounts(keys: (string | number)[]) {
  return [...new Set(keys)]
    .sort()
    .map((key) => `${key}:${keys.filter((other) => other === key).length}`)
    .join();
}

function decodeLog(file: string) {
  const epochs: GnssEpoch[] = [];
  const decoder = createNmeaDecoder({ onEpoch: (epoch) => epochs.push(epoch) });
  readPackets(file).forEach(decoder.push);
  decoder.flush();
  return { epochs, satellites: decoder.getSatellites() };
}

describe.each(readTestTable('nmea/MANIFEST.tsv'))('$file', (row) => {
  it("has the manifest's sentences, and the positions that the gps package reads", () => {
    const qualities: number[] = [];
    const gsvTalkers: string[] = [];
    let gstCount = 0;
    const pushBytes = createNmeaFramer((sentence) => {
      if (sentence.type === 'GST') gstCount += 1;
      if (sentence.type === 'GSV') gsvTalkers.push(sentence.talker);
      if (sentence.type !== 'GGA') return;
      const { quality, position, ellipsoidalHeight } = parseGga(sentence);
      qualities.push(quality);
      if (quality === 0) return;
      const expected = GPS.Parse(sentence.getText()) as unknown as Record<string, number>;
      expect(position?.lat).toBeCloseTo(expected.lat, 11);
      expect(position?.lon).toBeCloseTo(expected.lon, 11);
      expect(ellipsoidalHeight).toBeCloseTo(expected.alt + expected.geoidal, 6);
    });
    readPackets(row.file).forEach(pushBytes);
    expect(row).toMatchObject({
      valid_gga_by_quality: formatCounts(qualities),
      gst_count: String(gstCount),
      gsv_count: String(gsvTalkers.length),
      gsv_by_talker: formatCounts(gsvTalkers),
    });
  });

  it("has the manifest's RTCM frames", () => {
    const readFrames = createRtcmFramer();
    let frameCount = 0;
    const pushBytes = createNtripResponseParser({
      onContent: () => undefined,
      onBody: (body) => (frameCount += readFrames(body).length),
    });
    pushBytes(
      encodeText(
        row.file.includes('chunked')
          ? 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n'
          : 'ICY 200 OK\r\n',
      ),
    );
    readPackets(row.file).forEach(pushBytes);
    expect(frameCount).toBe(Number(row.rtcm3_frames));
  });

  it('gives one epoch per UTC second, and is replayed in as many parts', () => {
    const bytes = readTestData(`nmea/${row.file}`);
    const secondCount = new Set(
      Buffer.from(bytes)
        .toString('latin1')
        .match(/(?<=\$G.)GGA,\d*(?=[^$]*\*\w\w)/g),
    ).size;
    const parts = splitLogBySecond(bytes);
    expect(decodeLog(row.file).epochs).toHaveLength(secondCount);
    expect(parts).toHaveLength(Math.max(1, secondCount));
    expect(Buffer.concat(parts).equals(bytes)).toBe(true);
  });
});

it('labels every epoch of the 5 Hz Reach RS4 log GST', () => {
  expect(formatCounts(decodeLog('emlid_rs4_fix.nmea').epochs.map(({ accuracy }) => accuracy!.basis))).toMatch(
    /^gst:\d+$/,
  );
});

it('flags the delay in all three seconds of Fix in the 10 Hz Trimble log', () => {
  const readouts = decodeLog('trimble_dgps_to_fix.nmea').epochs.map(getAccuracyReadout);
  expect(readouts.filter(({ status, delay }) => status === 'fix' && delay?.isExpired === false)).toHaveLength(
    3,
  );
});

it('finds QZSS, more than 12 satellites and too few decimals in the ZED-F9P log', () => {
  const { epochs, satellites } = decodeLog('ublox_f9p_hiroshima_mixed.bin');
  expect(satellites.map(({ constellation }) => constellation)).toContain('qzss');
  expect(epochs.at(-1)!.satelliteCount).toBeGreaterThan(12);
  expect(epochs.filter(({ hasLowResolution }) => hasLowResolution)).toHaveLength(36);
});

it('lists every stream of the SAPOS source table', () => {
  const table = Buffer.from(readTestData('nmea/sourcetable_sapos.txt')).toString();
  expect(listMountpoints(table, undefined).map(({ name }) => name)).toEqual(table.match(/(?<=^STR;)[^;]+/gm));
});
