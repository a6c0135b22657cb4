import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { Form } from '@/components/ui/Form';
import { TextField } from '@/components/ui/TextField';

const pressReturnKey = (label: string) =>
  fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: {} });

it('moves through the single-line fields of a form without submitting it', () => {
  const submitForm = jest.fn();
  const focusInput = jest.mocked(TextInput.prototype.focus);
  render(
    <Form onSubmit={submitForm}>
      <TextField label="X" />
      <TextField label="Note" multiline />
      <TextField label="Y" />
    </Form>,
  );
  const keyHints = ['X', 'Note', 'Y'].map((label) => screen.getByLabelText(label).props.enterKeyHint);
  expect(keyHints).toEqual(['next', undefined, 'done']);

  pressReturnKey('X');
  pressReturnKey('Y');
  expect(focusInput.mock.contexts.map((input) => (input as TextInput).props['aria-label'])).toEqual(['Y']);
  expect(submitForm).not.toHaveBeenCalled();
});

it.each([
  [false, 1],
  [true, 0],
])('with isDisabled %s, a field with enterKeyHint submits %i times', (isDisabled, expectedCallCount) => {
  const submitForm = jest.fn();
  render(
    <Form onSubmit={submitForm} isDisabled={isDisabled}>
      <TextField label="Name" enterKeyHint="done" />
    </Form>,
  );
  pressReturnKey('Name');
  expect(submitForm).toHaveBeenCalledTimes(expectedCallCount);
});
