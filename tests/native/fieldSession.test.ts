import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PermissionsAndroid } from 'react-native';
import { buildGga, buildGst } from '../support/receiver/gnssBytes';
import { isReceiverMonitored, sendSentences } from './support/bleReceiver';
import { launchApp, MEMBER_ID, pressButton } from './support/launchApp';

let epochSecond = 0;

/** 35°10′N 139.6752275°E, where JPGEO2024 is 36.500 m, at an ellipsoidal height of 52 m. */
async function sendEpoch() {
  epochSecond += 1;
  const gga = buildGga({ second: epochSecond, position: '3510.0000000,N,13940.5136500,E' });
  await act(async () => sendSentences(gga + buildGst(epochSecond)));
}

async function readQueuedChanges() {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(keys.filter((key) => key.includes(`/${MEMBER_ID}/pending/`)));
  return entries.map(([, json]) => JSON.parse(json!));
}

it('opens a cached site offline, connects a Bluetooth LE receiver and stores a measured point', async () => {
  const consoleError = jest.spyOn(console, 'error');
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, 'granted'])));
  await launchApp();
  await pressButton(/Tsukuba/);

  fireEvent.press(await screen.findByTestId('receiver-button'));
  await pressButton(/RZS\.D01/);
  await pressButton(/Built-in/, 'radio');
  await pressButton(/Reference epoch/, 'radio');
  await pressButton('Save and connect');
  await waitFor(() => expect(isReceiverMonitored()).toBe(true));
  await pressButton('Back');
  await waitFor(async () => {
    await sendEpoch();
    expect(screen.getByTestId('accuracy-badge')).toHaveTextContent(/Fix.*0\.010 m/);
  });

  // The test renderer runs no layout, and the tool rail needs the map's height.
  fireEvent(screen.getByTestId('map-page'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
  fireEvent.press(screen.getByTestId('measure-point'));
  fireEvent.changeText(await screen.findByLabelText('Antenna height'), '2');
  await sendEpoch();
  await pressButton('Start measuring');
  await waitFor(async () => {
    await sendEpoch();
    expect(await readQueuedChanges()).toHaveLength(1);
  });
  expect(await readQueuedChanges()).toMatchObject([
    { table: 'points', payload: { name: 'P1', fix: 'fix', epochs: 10, ell_h: 50, h: 13.5 } },
  ]);
  expect(consoleError).not.toHaveBeenCalled();
});
