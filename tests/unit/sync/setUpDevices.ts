import type { RecordChange } from '@/types/records/tables';
import { MemoryServer } from '../../support/sync/MemoryServer';
import { TestDevice } from '../../support/sync/TestDevice';

/** `phone` and `tablet` belong to one editor, who has saved `changes`. Every device is up to date. */
export async function setUpDevices(...changes: RecordChange[]) {
  const clock = { time: Date.UTC(2026, 0, 1) };
  const getTime = () => clock.time;
  const server = new MemoryServer(getTime);
  const members = ['editor', 'editor', 'colleague', 'manager'] as const;
  const devices = await Promise.all(members.map((member) => TestDevice.create(server, member, { getTime })));
  const [phone, tablet, colleague, manager] = devices;
  await phone.syncChanges(...changes);
  for (const device of devices) await device.pullChanges();
  clock.time += 60_000;
  return { server, clock, phone, tablet, colleague, manager };
}

export function listRefusalCodes(device: TestDevice) {
  return device.listRefusals().map(({ reason }) => reason.code);
}
