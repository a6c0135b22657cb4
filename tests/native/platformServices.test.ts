import { afterEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { Platform } from 'react-native';
import { createI18n } from '@/i18n/createI18n';
import { createFileService } from '@/services/files/platformFiles';
import { createBlobStore } from '@/services/media/platformBlobs';
import { createKeyValueStore } from '@/services/storage/platformStores';
import { printModule, sharingModule } from './support/nativeModules';

const files = createFileService();

afterEach(() => void jest.clearAllMocks());

async function* generateParts(error?: Error) {
  yield Uint8Array.of(1, 2);
  if (error) throw error;
  yield Uint8Array.of(3);
}

function mockPrintedFile(): void {
  printModule.printToFileAsync.mockImplementation(async () => {
    const pdfFile = new File(Paths.cache, 'print.pdf');
    pdfFile.write('%PDF');
    return { uri: pdfFile.uri };
  });
}

it('reads thousands of keys in order, in small requests', async () => {
  const store = createKeyValueStore();
  const keys = Array.from({ length: 2000 }, (_, index) => `change/${index}`);
  await store.setMany(keys.map((key) => [key, key]));
  expect(await store.getMany(['missing', ...keys])).toEqual([undefined, ...keys]);
  const requestLengths = jest.mocked(AsyncStorage.multiGet).mock.calls.map(([request]) => request.length);
  expect(Math.max(...requestLengths)).toBeLessThanOrEqual(500);
});

it('stores none of the entries when the disk is full', async () => {
  const store = createKeyValueStore();
  await store.setMany([['existing', 'old']]);
  jest.mocked(AsyncStorage.multiSet).mockImplementationOnce(async (entries) => {
    if (Platform.OS === 'ios') await AsyncStorage.multiSet(entries.slice(0, -1));
    throw new Error('Failed to write value.');
  });
  const keys = ['existing', 'added', 'rejected'];
  await expect(store.setMany(keys.map((key) => [key, 'new']))).rejects.toThrow('Failed to write');
  expect(await store.getMany(keys)).toEqual(['old', undefined, undefined]);
});

it('keeps an unsent file outside the cache directory, which the system can empty', async () => {
  const store = createBlobStore('unsent', 'durable');
  await store.writeBytes('photo', Uint8Array.of(1));
  await store.writeBytes('photo', Uint8Array.of(2));
  expect(await store.readBytes('photo')).toEqual(Uint8Array.of(2));
  expect(new Directory(Paths.document, 'unsent').list().map(({ name }) => name)).toEqual(['photo']);
});

it.each([
  ['A[1]^ B/2.zip', 'A[1]^ B_2.zip'],
  [`${'杭'.repeat(100)}_20270107.zip`, `${'杭'.repeat(80)}_20270107.zip`],
])('shares %s under a valid URI and a name of at most 255 bytes', async (name, expectedName) => {
  await files.shareFile({ name, mimeType: 'application/zip', content: generateParts() });
  const [uri] = sharingModule.shareAsync.mock.calls[0];
  expect(uri).toMatch(/^file:[\w/%.]+$/);
  expect(new File(uri).name).toBe(expectedName);
  expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

it('deletes a partial export', async () => {
  const content = generateParts(new Error('ENOSPC'));
  await expect(files.shareFile({ name: 'site.zip', mimeType: 'application/zip', content })).rejects.toThrow(
    'ENOSPC',
  );
  expect(new File(Paths.cache, 'exports', 'site.zip').exists).toBe(false);
});

it('prints a sheet on A4, whatever the font scale and the default margins of the device', async () => {
  mockPrintedFile();
  await files.printDocument({ title: '求積表', renderVolumes: () => ['<head></head>'] });
  expect(printModule.printToFileAsync.mock.calls[0][0]).toMatchObject({
    width: 595,
    height: 842,
    ...Platform.select<object>({
      ios: { margins: { left: expect.closeTo(51.02) }, html: expect.stringContaining('width: 180mm') },
      android: { textZoom: 100 },
    }),
  });
  expect(await new File(sharingModule.shareAsync.mock.calls[0][0]).text()).toBe('%PDF');
});

it('shares the volumes of a document as one archive', async () => {
  mockPrintedFile();
  await files.printDocument({ title: '写真台帳_A/B', renderVolumes: () => ['first', 'second'] });
  const archive = unzipSync(await new File(sharingModule.shareAsync.mock.calls[0][0]).bytes());
  expect(Object.keys(archive)).toEqual(['写真台帳_A_B_1.pdf', '写真台帳_A_B_2.pdf']);
});

it('refuses a volume that the WebView of Android would print blank', async () => {
  mockPrintedFile();
  const html = '測'.repeat(5_300_000);
  await expect(files.printDocument({ title: '写真台帳', renderVolumes: () => [html] })).rejects.toThrow(
    'common:documentTooLarge',
  );
  expect(printModule.printToFileAsync).not.toHaveBeenCalled();
});

it('counts one item in Japanese without Intl.PluralRules', () => {
  expect(createI18n('ja').t('cad:counts.points', { count: 1 })).toBe('点 1');
});
