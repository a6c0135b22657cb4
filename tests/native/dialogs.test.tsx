import { beforeEach, expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, Platform, Text, View } from 'react-native';
import { ModalWindow } from '@/components/ui/ModalWindow';

jest.useFakeTimers();
beforeEach(() => jest.runOnlyPendingTimers());

const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;

function buildWindow(title: string, nestedWindow?: ReactNode) {
  return (
    <ModalWindow key={title} title={title} onClose={jest.fn()}>
      <Text>{title}</Text>
      {nestedWindow}
    </ModalWindow>
  );
}

it('shows nested and sibling windows with one view controller on iOS', () => {
  render(<>{[buildWindow('first')]}</>, { wrapper: View });
  screen.rerender(<>{[buildWindow('first', buildWindow('nested')), buildWindow('sibling')]}</>);
  expect(screen.getAllByText(/first|nested|sibling/, { includeHiddenElements: true })).toHaveLength(3);
  expect(countModals()).toBe(Platform.OS === 'ios' ? 1 : 3);
});

it('presents no view controller on iOS until the previous one is dismissed', () => {
  render(buildWindow('first'), { wrapper: View });
  screen.rerender(<></>);
  screen.rerender(buildWindow('second'));
  expect(screen.getByText('second')).toBeVisible();
  expect(countModals()).toBe(Platform.OS === 'ios' ? 0 : 1);

  screen.rerender(<></>);
  jest.runOnlyPendingTimers();
  screen.rerender(buildWindow('third'));
  expect(countModals()).toBe(1);
});
