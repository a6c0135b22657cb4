import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  type SetStateAction,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

type InputRef = RefObject<TextInput | null>;

interface FormProps extends PropsWithChildren {
  onSubmit: () => unknown;
  /** True while the submit button is disabled. */
  isDisabled?: boolean;
}

interface FormState extends FormProps {
  /** The single-line fields, in the order in which they mounted. */
  inputRefs: InputRef[];
  setInputRefs: Dispatch<SetStateAction<InputRef[]>>;
}

export const FormContext = createContext<FormState | undefined>(undefined);

/** Gives the return key of the single-line fields inside it an action. Do not use it for a destructive `onSubmit`. */
export function Form({ children, ...props }: FormProps): ReactElement {
  const [inputRefs, setInputRefs] = useState<InputRef[]>([]);
  return <FormContext value={{ ...props, inputRefs, setInputRefs }}>{children}</FormContext>;
}

function hasOnScreenKeyboard(): boolean {
  return Platform.OS !== 'web' || globalThis.matchMedia('(pointer: coarse)').matches;
}

/**
 * On a PC, Enter submits the enclosing Form; react-native-web ignores it during an IME composition. An on-screen
 * keyboard hides the rest of the form, so its key moves to the next field and then closes the keyboard. It submits
 * only from a field that sets `enterKeyHint`.
 */
export function useReturnKeyProps(
  inputRef: InputRef,
  { multiline, enterKeyHint }: TextInputProps,
): TextInputProps {
  const form = multiline ? undefined : use(FormContext);
  const setInputRefs = form?.setInputRefs;
  useLayoutEffect(() => {
    setInputRefs?.((refs) => [...refs, inputRef]);
    return () => setInputRefs?.((refs) => refs.filter((ref) => ref !== inputRef));
  }, [setInputRefs, inputRef]);
  if (!form) return {};

  // react-native-web does not implement `submitBehavior`, the successor of `blurOnSubmit`.
  if (enterKeyHint || !hasOnScreenKeyboard()) {
    return {
      blurOnSubmit: hasOnScreenKeyboard(),
      onSubmitEditing: ({ nativeEvent }) => {
        // The Enter that opened the form repeats while it is held.
        if (!form.isDisabled && !(nativeEvent as { repeat?: boolean }).repeat) form.onSubmit();
      },
    };
  }
  const nextRef = form.inputRefs.at(form.inputRefs.indexOf(inputRef) + 1);
  return nextRef
    ? { enterKeyHint: 'next', blurOnSubmit: false, onSubmitEditing: () => nextRef.current?.focus() }
    : { enterKeyHint: 'done' };
}
