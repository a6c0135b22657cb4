import { expect, it } from 'vitest';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import type { CoordinateSettingsFields } from '@/types/records/coordinateSettings';
import { buildPointInsert, SITE_SCOPE } from '../../support/sync/fixtures';
import { listRefusalCodes, setUpDevices } from './setUpDevices';

// The zone origins are those of MLIT Notification No. 9 of 2002, so X and Y are 0 there.
const ZONE_8_ORIGIN = { lat: 36, lon: 138.5 };
const ZONE_9_ORIGIN = { lat: 36, lon: 139 + 50 / 60 };
const SHIFTED_SETTINGS = {
  frame: 'jgd',
  known_point_shift: { point_name: 'T1', dx: 0.25, dy: -0.5, measured_at: 0 },
} as const;

function buildSettings(settings: CoordinateSettingsFields) {
  return buildInsert('coordinate_settings', SITE_SCOPE, settings, 'site');
}

/** Measured with a current-epoch source in zone 9 of a local site. */
function buildMeasuredPoint(name: string, position = ZONE_9_ORIGIN) {
  return buildPointInsert(name, {
    fix: 'fix',
    observation: { ...position, source: 'receiver', antenna_height: 2, coordinate_epoch: 'current' },
    reduction: { plane_zone: 9, frame: 'local' },
  });
}

const setUpLocalSite = () => setUpDevices(buildSettings({ frame: 'local' }));

it('recomputes a measured point, and refuses a typed one, after the zone changed', async () => {
  const { server, phone } = await setUpLocalSite();
  await phone.saveChanges(buildMeasuredPoint('Measured', ZONE_8_ORIGIN));
  await phone.saveChanges(buildPointInsert('Typed'));
  server.setZone(8);
  await phone.sendChanges();
  expect(phone.listRecords('points')).toMatchObject([
    { name: 'Measured', x: 0, y: 0, reduction: { plane_zone: 8 } },
  ]);
  expect(phone.listRefusals()).toMatchObject([
    { reason: { code: 'sync:zoneMismatch', parameters: { statedZone: 9, siteZone: 8 } } },
  ]);

  phone.directory.sites[0].plane_zone = 8;
  await phone.replica.retryRefusals(phone.listRefusals());
  await phone.syncChanges();
  expect(listRefusalCodes(phone)).toEqual(['sync:zoneMismatch']);
});

it('recomputes a measured point, and refuses a typed one, after the frame changed', async () => {
  const { phone, colleague } = await setUpLocalSite();
  await phone.saveChanges(buildMeasuredPoint('Measured'));
  await phone.saveChanges(buildPointInsert('Typed'));
  await colleague.syncChanges(buildSettings(SHIFTED_SETTINGS));
  await phone.syncChanges();
  expect(phone.listRecords('points')).toMatchObject([{ x: 0.25, y: -0.5, reduction: { frame: 'jgd' } }]);
  expect(listRefusalCodes(phone)).toEqual(['sync:frameMismatch']);
});

it('refuses a measured point that the site has no correction for', async () => {
  const { phone, colleague } = await setUpLocalSite();
  await colleague.syncChanges(buildSettings({ frame: 'jgd' }));
  await phone.syncChanges(buildMeasuredPoint('K1'));
  expect(listRefusalCodes(phone)).toEqual(['coordinates:frameMismatch']);
});

it.each([
  ['colleague', 'coordinates:frameInUse'],
  ['tablet', 'sync:frameChangeIncomplete'],
] as const)(
  'refuses a change of frame that would leave a point from the %s behind',
  async (deviceName, expectedCode) => {
    const { phone, [deviceName]: otherDevice } = await setUpLocalSite();
    await otherDevice.syncChanges(buildMeasuredPoint('K1'));
    await phone.syncChanges(buildSettings(SHIFTED_SETTINGS));
    expect(listRefusalCodes(phone)).toEqual([expectedCode]);
    expect(phone.listRecords('coordinate_settings', SITE_SCOPE)).toMatchObject([{ frame: 'local' }]);
  },
);

it('accepts a change of frame that recomputes every measured point', async () => {
  const { phone, tablet } = await setUpLocalSite();
  await phone.syncChanges(buildMeasuredPoint('K1'));
  const recomputed = { x: 0.25, y: -0.5, reduction: { plane_zone: 9, frame: 'jgd' } } as const;
  await phone.syncChanges(
    buildUpdate('points', phone.getPoint('K1'), recomputed),
    buildSettings(SHIFTED_SETTINGS),
  );
  await tablet.pullChanges();
  expect(tablet.getPoint('K1')).toMatchObject(recomputed);
  expect(tablet.listRecords('coordinate_settings', SITE_SCOPE)).toMatchObject([SHIFTED_SETTINGS]);
});
