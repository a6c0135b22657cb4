import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseQuantity } from '@/domain/text/numbers';

/** Far beyond a tape or a hand-held distance meter. */
const MAX_LENGTH_METERS = 10_000;

interface LengthInput {
  /** Undefined while the text is empty or invalid. */
  meters: number | undefined;
  /** The props of a NumberField. */
  fieldProps: { value: string; unit: string; errorMessage?: string; onChangeText: (text: string) => void };
}

/** A length that a tool uses as it is typed, with no submit step. */
export function useLengthInput({ isSigned }: { isSigned: boolean }): LengthInput {
  const { t } = useTranslation();
  const [text, setText] = useState(isSigned ? '0' : '');
  const meters = parseQuantity(text, 'm');

  function getErrorMessage(): string | undefined {
    if (meters === undefined) return text.trim() === '' ? undefined : t('validation.number');
    if (!isSigned && meters <= 0) return t('validation.greaterThan', { limit: 0 });
    return Math.abs(meters) > MAX_LENGTH_METERS
      ? t('validation.maximum', { limit: MAX_LENGTH_METERS })
      : undefined;
  }

  const errorMessage = getErrorMessage();
  return {
    meters: errorMessage ? undefined : meters,
    fieldProps: { value: text, unit: 'm', errorMessage, onChangeText: setText },
  };
}
