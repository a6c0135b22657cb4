import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { blePlxModule } from './support/bleReceiver';
import { launchApp, pressButton } from './support/launchApp';
import { secrets } from './support/nativeModules';

it('links a denied Bluetooth permission to the settings, then keeps the NTRIP password in the secure store', async () => {
  let isGranted = false;
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) =>
      Object.fromEntries(names.map((name) => [name, isGranted ? 'granted' : 'denied'])),
    );
  jest
    .spyOn(blePlxModule, 'state')
    .mockImplementation(async () => (Platform.OS === 'ios' && !isGranted ? 'Unauthorized' : 'PoweredOn'));
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launchApp();
  await pressButton(/Tsukuba/);
  fireEvent.press(await screen.findByTestId('receiver-button'));
  await screen.findByText(/Kuimori needs Bluetooth/);
  // The second button is for the location permission, which jest-expo does not grant.
  const settingsButtons = screen.getAllByRole('button', { name: 'Open device settings' });
  expect(settingsButtons).toHaveLength(2);
  fireEvent.press(settingsButtons[0]);
  expect(openSettings).toHaveBeenCalledTimes(1);

  isGranted = true;
  await pressButton('Search');
  await pressButton(/RZS\.D01/);
  const textsByLabel = { Host: 'caster.example', Mountpoint: 'VRS', User: 'endo', Password: 'ntrip-secret' };
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton(/Reference epoch/, 'radio');
  await pressButton('Save and connect');
  await pressButton('Disconnect');
  expect([...secrets.values()]).toContain('ntrip-secret');
  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain('caster.example');
  expect(storedText).not.toContain('ntrip-secret');
});
