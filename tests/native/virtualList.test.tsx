import { expect, it, jest } from '@jest/globals';
import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { VirtualList } from '@/components/ui/VirtualList';

const LAYOUT = { x: 0, y: 0, width: 360, height: 100 };

jest.useFakeTimers();
jest
  .spyOn(View.prototype, 'measureLayout')
  .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 0, LAYOUT.width, LAYOUT.height));

/** Removes the last item, and returns the function that delivers the layout event that its cell had pending. */
function removeItemBeforeLayoutEvent(List: typeof VirtualList | typeof FlashList) {
  const buildList = (names: string[]) => <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
  render(buildList(['K1', 'K2']));
  let cell = screen.getByText('K2');
  while (!cell.props.onLayout) cell = cell.parent!;
  const { onLayout } = cell.props;

  screen.rerender(buildList(['K1']));
  expect(screen.queryByText('K2')).toBeNull();
  return () => act(() => onLayout({ nativeEvent: { layout: LAYOUT } }));
}

it('ignores a layout event that arrives after its item was removed', () => {
  expect(removeItemBeforeLayoutEvent(VirtualList)).not.toThrow();
  expect(screen.getByText('K1')).toBeOnTheScreen();
});

it('still needs its own cell, because FlashList throws on that event', () => {
  expect(removeItemBeforeLayoutEvent(FlashList)).toThrow('index out of bounds');
});
