import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { launchApp, pressButton } from './support/launchApp';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

it('keeps the choice of a photo source open after a cancelled picker, and reports a refused file', async () => {
  const file = new File(Paths.cache, 'scan.png');
  file.write('PNG');
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: file.name, uri: file.uri, lastModified: 0 }] });
  await launchApp();
  await pressButton(/Tsukuba/);
  await pressButton(/Photos/, 'tab');
  await pressButton('Add photos');

  await pressButton(/library/);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, quality: 1 }),
  );
  await pressButton(/From files/);
  expect(await screen.findByText('scan.png')).toBeOnTheScreen();
  expect(screen.getByText(/not a JPEG/)).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.queryByText(/scan\.png|From files/)).toBeNull();
});
