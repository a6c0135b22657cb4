import { expect, it } from 'vitest';
import { type ProfileInput, profileInputSchema, socketAddressInputSchema } from './receiverInputSchemas';

const INPUT: ProfileInput = {
  mode: 'ntrip',
  coordinate_epoch: 'reference',
  ntrip_host: 'rtk-1.example',
  port: '2101',
  mountpoint: 'VRS',
  user: 'id01',
  password: ' Ｐ ',
};

function listInvalidFields(patch: Partial<ProfileInput>) {
  return (
    profileInputSchema.safeParse({ ...INPUT, ...patch }).error?.issues.map(({ path }) => path.join()) ?? []
  );
}

it.each([
  { ntrip_host: ' ｒｔｋー１。example ', port: '２１０１', mountpoint: '/ＶＲＳ', user: 'ｉｄ０１ ' },
  { ntrip_host: 'http://rtk-1.example:2101/VRS', port: '80', mountpoint: '' },
  { ntrip_host: 'rtk-1.example/' },
])('normalizes %j and leaves the password as typed', (patch) => {
  expect(profileInputSchema.parse({ ...INPUT, ...patch })).toEqual({ ...INPUT, port: 2101 });
});

it.each([
  ['ntrip_host', 'a.example\r\nX: 1'],
  ['ntrip_host', 'https://a.example'],
  ['mountpoint', 'A HTTP/1.0\r\nX: 1'],
  ['port', '65536'],
  ['coordinate_epoch', undefined],
])('rejects %s = %j', (field, value) => {
  expect(listInvalidFields({ [field]: value })).toEqual([field]);
});

it('needs no caster outside NTRIP mode, and no epoch for CLAS', () => {
  const emptyFields = { ntrip_host: '', port: '', mountpoint: '', coordinate_epoch: undefined };
  expect(listInvalidFields({ ...emptyFields, mode: 'clas' })).toEqual([]);
  expect(listInvalidFields({ ...emptyFields, mode: 'internal' })).toEqual(['coordinate_epoch']);
});

it("accepts a receiver's address with its port", () => {
  expect(socketAddressInputSchema.parse({ host: '１９２.０.２.１:9001', port: '' })).toEqual({
    host: '192.0.2.1',
    port: 9001,
  });
});
