import { afterEach, expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { DeviceVector } from '@/domain/photos/cameraHeading';
import { locationSensors } from '@/services/location/platformSensors';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

const removeSubscription = jest.fn();
const subscription = { remove: removeSubscription };
const watchHeadingAsync = jest.mocked(Location.watchHeadingAsync).mockResolvedValue(subscription);
const addAccelerometerListener = jest.spyOn(Accelerometer, 'addListener').mockReturnValue(subscription);
const addMagnetometerListener = jest.spyOn(Magnetometer, 'addListener').mockReturnValue(subscription);

afterEach(() => void jest.clearAllMocks());

/** Like Android, reports to the latest watch only. */
const emitHeading = (magHeading: number, trueHeading: number) =>
  watchHeadingAsync.mock.lastCall![0]({ magHeading, trueHeading, accuracy: 3 });
const emitField = (field: DeviceVector) =>
  addMagnetometerListener.mock.lastCall![0]({ ...field, timestamp: 0 });

it('reports the direction of the camera in landscape once the declination is known, but not near a magnet', async () => {
  const listener = jest.fn();
  const stopWatch = locationSensors.watchCameraHeading(listener);
  // The right edge is up and the top edge points to magnetic north, so the camera faces magnetic east.
  const acceleration = { x: Platform.OS === 'ios' ? -1 : 1, y: 0, z: 0, timestamp: 0 };
  const earthField = { x: -35, y: 30, z: 0 };
  addAccelerometerListener.mock.lastCall![0](acceleration);
  emitHeading(0, -1);
  emitField(earthField);
  emitHeading(0, Platform.OS === 'ios' ? 352 : -8);
  emitField(earthField);
  emitField({ ...earthField, z: 80 });
  expect(listener.mock.calls).toEqual([[undefined], [82], [undefined]]);

  stopWatch();
  await new Promise(setImmediate);
  expect(removeSubscription).toHaveBeenCalledTimes(3);
});

it('keeps reporting to the stakeout dial after the camera closes, also just west of north', async () => {
  const listener = jest.fn();
  const stopWatch = locationSensors.watchHeading(listener);
  const removeLatestWatch = jest.fn();
  watchHeadingAsync.mockResolvedValueOnce({ remove: removeLatestWatch });
  locationSensors.watchCameraHeading(jest.fn())();
  await new Promise(setImmediate);
  expect(removeLatestWatch).not.toHaveBeenCalled();

  emitHeading(3, Platform.OS === 'ios' ? 355 : -5);
  expect(listener.mock.calls).toEqual([[355]]);
  stopWatch();
});
