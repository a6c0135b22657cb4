import type { ReactElement } from 'react';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** One of a few options, all in view. For many options use SelectField. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  isDisabled,
  isLabelHidden,
  ...fieldProps
}: ChoiceProps<Value> & { isLabelHidden?: boolean }): ReactElement {
  const styles = useStyles();
  const chips = (
    <Row role="radiogroup" aria-label={fieldProps.label} canWrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="check" size={18} color="accent" />}
            <Text variant="label" color={isSelected ? 'accent' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  return isLabelHidden ? chips : <Field {...fieldProps}>{chips}</Field>;
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
  label: { flexShrink: 1 },
}));
