import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { launchApp, pressButton } from './support/launchApp';

async function pressElement(testId: string) {
  await act(async () => fireEvent.press(screen.getByTestId(testId)));
  // A string directly in a View renders in a browser and is an error on a phone.
  const views = screen.UNSAFE_root.findAll(({ type }) => type === 'View');
  expect(views.flatMap(({ children }) => children).filter((child) => typeof child === 'string')).toEqual([]);
}

async function findTestIds(pattern: RegExp): Promise<string[]> {
  return (await screen.findAllByTestId(pattern)).map(({ props }) => props.testID);
}

it('renders every tab of a site and every screen of its menu, and hides the tabs above the keyboard', async () => {
  const consoleError = jest.spyOn(console, 'error');
  await launchApp();
  await pressButton(/Tsukuba/);

  for (const testId of (await findTestIds(/^tab-/)).reverse()) {
    await pressElement(testId);
    expect(screen.getByTestId(testId)).toBeSelected();
  }

  const keyboardEvent = { endCoordinates: { screenX: 0, screenY: 370, width: 360, height: 270 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(screen.queryByTestId('tab-Map')).toBeNull();
  expect(screen.getByTestId('accuracy-badge')).toBeOnTheScreen();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
  expect(screen.getByTestId('tab-Map')).toBeSelected();

  await pressElement('site-menu');
  for (const testId of await findTestIds(/^menu-/)) {
    await pressElement(testId);
    expect(screen.queryByTestId(testId)).toBeNull();
    await pressButton('Back');
  }
  expect(consoleError).not.toHaveBeenCalled();
});
